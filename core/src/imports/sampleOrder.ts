import { millisecondsInSecond, secondsInDay } from 'date-fns/constants';

import { findOutliers, splitIntoRuns } from './outliers';

const MAX_EPOCH_SEC = Date.UTC(2100, 0, 1) / millisecondsInSecond;
/** A device can stay paused for weeks. A longer gap is its clock being set. */
const MAX_PAUSE_SEC = 90 * secondsInDay;

interface Timed {
  epochSec: number;
}

function isFurtherApartThan(limitSec: number): (a: Timed, b: Timed) => boolean {
  return (a, b) => Math.abs(b.epochSec - a.epochSec) > limitSec;
}

/** Joins the runs between clock changes end to end, on the clock of the longest one. */
function closeClockJumps<Sample extends Timed>(samples: Sample[]): Sample[] {
  const runs = splitIntoRuns(samples, isFurtherApartThan(MAX_PAUSE_SEC));
  if (runs.length <= 1) return samples;
  const shiftsSec = [0];
  for (let index = 1; index < runs.length; index++) {
    const previousRun = runs[index - 1];
    const previousEndSec = previousRun[previousRun.length - 1].epochSec + shiftsSec[index - 1];
    shiftsSec.push(previousEndSec + 1 - runs[index][0].epochSec);
  }
  const longestRun = runs.reduce((longest, run) => (run.length > longest.length ? run : longest));
  const referenceShiftSec = shiftsSec[runs.indexOf(longestRun)];
  return runs.flatMap((run, index) =>
    run.map((sample) => ({
      ...sample,
      epochSec: sample.epochSec + shiftsSec[index] - referenceShiftSec,
    })),
  );
}

function isInOrder(samples: Timed[]): boolean {
  return samples.every(({ epochSec }, index) => {
    const intervalSec = index === 0 ? 0 : epochSec - samples[index - 1].epochSec;
    return intervalSec >= 0 && intervalSec <= secondsInDay;
  });
}

/** The samples in time order, after dropping or moving those that a faulty clock misplaced. */
export function orderSamples<Sample extends Timed>(samples: Sample[]): Sample[] {
  const timed = samples.filter(({ epochSec }) => epochSec >= 0 && epochSec <= MAX_EPOCH_SEC);
  if (isInOrder(timed)) return timed;
  const compareTimes = (a: Timed, b: Timed) => a.epochSec - b.epochSec;
  const outliers = new Set(
    findOutliers([...timed].sort(compareTimes), isFurtherApartThan(secondsInDay)),
  );
  const kept = outliers.size === 0 ? timed : timed.filter((sample) => !outliers.has(sample));
  return closeClockJumps(kept).sort(compareTimes);
}
