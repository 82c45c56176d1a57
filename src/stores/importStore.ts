import { AppError, hasErrorCode } from '@tornante/core/api/AppError';
import type { ImportedActivity } from '@tornante/core/history/activityCallables';
import { prepareUpload, type ImportCandidate } from '@tornante/core/imports/upload/prepareUpload';

import { getAdapters } from '../adapters/adapters';
import type { PickedFile } from '../adapters/filePicker';
import { uploadActivityFile } from '../services/importService';
import { createAccountScopedStore } from './accountStore';
import { reportIfUnexpected } from './crashReporting';
import { requireOnline } from './networkStore';

export type ImportResult = { fileName: string } & (
  { activity: ImportedActivity } | { error: unknown; isSkipped?: boolean }
);

export interface ImportState {
  /** The files still to import, starting with the current one. */
  queue: ImportCandidate[];
  finishedFileCount: number;
  /** Oldest first: one per activity, and one per refused file. */
  results: ImportResult[];
  /** Why the queue waits for the user to resume it. */
  pauseError: unknown;
  /** The files that stopping left out. */
  droppedFileCount: number;
  /** Identifies the running loop; any other loop ends without touching the state. */
  runToken: symbol | null;
}

/** The import lives here, not in its screen, so that it continues while the user looks around. */
export const importStore = createAccountScopedStore<ImportState>(() => ({
  queue: [],
  finishedFileCount: 0,
  results: [],
  pauseError: null,
  droppedFileCount: 0,
  runToken: null,
}));

function createCandidate(file: PickedFile): ImportCandidate {
  async function readBytes(offset: number, length: number): Promise<Uint8Array> {
    // Reading and compressing are synchronous; a timer between chunks lets the screen update.
    await new Promise((resolve) => setTimeout(resolve));
    return file.readBytes(offset, length).catch((error: unknown) => {
      throw new AppError('fileUnreadable', `Reading ${length} bytes at ${offset} failed: ${error}`);
    });
  }
  const source = { byteCount: file.byteCount, readBytes };
  return { name: file.name, archiveDepth: 0, open: async () => source };
}

/** The file is not at fault, and sending it again is safe, as the server detects duplicates. */
function isTemporary(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout', 'serviceUnavailable', 'rateLimited');
}

/** An export also holds planned routes, settings and health data, which nobody asked to import. */
function isUnrelatedArchiveContent({ archiveDepth }: ImportCandidate, error: unknown): boolean {
  return (
    archiveDepth > 0 &&
    hasErrorCode(error, 'fileIsCourse', 'fileNotActivity', 'archiveWithoutActivities')
  );
}

function finishCurrentFile(newResults: ImportResult[]): void {
  importStore.setState(({ queue, finishedFileCount, results }) => ({
    queue: queue.slice(1),
    finishedFileCount: finishedFileCount + 1,
    results: newResults.length === 0 ? results : [...results, ...newResults],
  }));
}

async function importCandidate(
  candidate: ImportCandidate,
  isRunning: () => boolean,
): Promise<void> {
  const fileName = candidate.name;
  try {
    const upload = await prepareUpload(candidate);
    if (!isRunning()) return;
    if (upload.kind === 'archive') {
      importStore.setState(({ queue }) => ({ queue: upload.candidates.concat(queue.slice(1)) }));
      return;
    }
    requireOnline();
    const activities = await uploadActivityFile(fileName, upload.bytes);
    if (isRunning()) finishCurrentFile(activities.map((activity) => ({ fileName, activity })));
  } catch (error) {
    reportIfUnexpected(error);
    if (!isRunning()) return;
    if (isTemporary(error)) importStore.setState({ pauseError: error, runToken: null });
    else
      finishCurrentFile(isUnrelatedArchiveContent(candidate, error) ? [] : [{ fileName, error }]);
  }
}

/** Works through the queue one file at a time. Never rejects. */
export async function resumeImport(): Promise<void> {
  const runToken = Symbol();
  const isRunning = (): boolean => importStore.getState().runToken === runToken;
  importStore.setState({ runToken, pauseError: null });
  while (isRunning() && importStore.getState().queue.length > 0) {
    await importCandidate(importStore.getState().queue[0], isRunning);
  }
  if (isRunning()) importStore.setState({ runToken: null });
}

/** Gives up the file at which the import paused, in case the fault lies with that file. */
export function skipCurrentFile(): void {
  const { queue, pauseError } = importStore.getState();
  if (!pauseError) return;
  finishCurrentFile([{ fileName: queue[0].name, error: pauseError, isSkipped: true }]);
  void resumeImport();
}

/** Opens the file picker, and replaces the last import with one of the chosen files. */
export async function chooseAndImportFiles(): Promise<void> {
  const files = await getAdapters().filePicker.pickFiles();
  if (files.length === 0) return;
  importStore.setState({ ...importStore.getInitialState(), queue: files.map(createCandidate) });
  void resumeImport();
}

/** A file that is already on its way may still be imported. */
export function stopImport(): void {
  importStore.setState(({ queue }) => ({
    queue: [],
    droppedFileCount: queue.length,
    pauseError: null,
    runToken: null,
  }));
}

/** Forgets an import that has ended, so that the screen next opens on its introduction. */
export function clearFinishedImport(): void {
  if (importStore.getState().queue.length === 0)
    importStore.setState(importStore.getInitialState());
}
