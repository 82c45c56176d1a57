import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { BEST_DURATIONS_SEC } from '@tornante/core/analysis/activityAnalysis';
import { getMeanMaxPowerW } from '@tornante/core/history/bests';
import { THRESHOLD_RANGES } from '@tornante/core/users/user';

import { buildThresholds } from '../dev/recordings/buildThresholds';
import { analyzeFile, type FileResult } from './realData/analyzeFile';

const USAGE = 'Usage: npm run --silent analyze -- [--ftp W] [--max-hr BPM] FILE...';

function parseThreshold(
  option: string,
  text: string | undefined,
  { min, max }: { min: number; max: number },
): number | null {
  if (text === undefined) return null;
  const value = Number(text);
  if (value >= min && value <= max) return value;
  throw new RangeError(`${option} must be a number from ${min} to ${max}, got "${text}"`);
}

function parseCommandLine() {
  const { values, positionals: filePaths } = parseArgs({
    options: { ftp: { type: 'string' }, 'max-hr': { type: 'string' } },
    allowPositionals: true,
  });
  if (filePaths.length === 0) throw new RangeError('Expected at least one FILE');
  const thresholds = buildThresholds({
    ftpW: parseThreshold('--ftp', values.ftp, THRESHOLD_RANGES.ftpW),
    maxHr: parseThreshold('--max-hr', values['max-hr'], THRESHOLD_RANGES.maxHr),
  });
  return { filePaths, thresholds };
}

function formatResult(fileName: string, result: FileResult, importDurationMs: number): string {
  const analysis = result.outcome === 'imported' ? result.analysis : null;
  const bestEntries = BEST_DURATIONS_SEC.map((durationSec) => [
    durationSec,
    analysis && getMeanMaxPowerW(analysis, durationSec),
  ]);
  return JSON.stringify({
    fileName,
    outcome: result.outcome,
    rejectionReason:
      result.outcome === 'rejected' ? `${result.error.code}: ${result.error.message}` : null,
    sport: analysis?.sport ?? null,
    startAt: analysis?.startAt ?? null,
    distanceM: analysis?.distanceM ?? null,
    movingSec: analysis?.movingSec ?? null,
    elevGainM: analysis?.elevGainM ?? null,
    avgPowerW: analysis?.avgPowerW ?? null,
    npW: analysis?.npW ?? null,
    tss: analysis?.tss ?? null,
    avgHr: analysis?.avgHr ?? null,
    bestPowerWByDurationSec: analysis?.powerCurveW ? Object.fromEntries(bestEntries) : null,
    climbCount: analysis?.climbs.length ?? null,
    importDurationMs: Math.round(importDurationMs),
  });
}

/** Reports `error` on one line and makes the process fail once it has done the remaining work. */
function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

function printAnalyses({ filePaths, thresholds }: ReturnType<typeof parseCommandLine>): void {
  for (const filePath of filePaths) {
    try {
      // npm runs scripts in the project directory; INIT_CWD is where the command was typed.
      const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath));
      const startMs = performance.now();
      const result = analyzeFile(bytes, thresholds);
      console.log(formatResult(path.basename(filePath), result, performance.now() - startMs));
    } catch (error) {
      reportFailure(error);
    }
  }
}

try {
  printAnalyses(parseCommandLine());
} catch (error) {
  reportFailure(error);
  console.error(USAGE);
}
