import { createRangeSummarizer } from '@tornante/core/analysis/rangeSummary';
import type { Recording } from '@tornante/core/imports/recording';
import { findFloorIndex } from '@tornante/core/numeric/sortedSearch';

import { encodeXmlDocument, formatElement, formatSampleTime } from './xmlElements';

const SPORT_NAMES = { ride: 'Biking', run: 'Running', walk: 'Other' };

function formatTrackpoint(recording: Recording, index: number): string {
  const { tSec, lat, lng, altM, distanceM, powerW, hr, cadence } = recording.stream;
  const position =
    formatElement('LatitudeDegrees', lat?.[index]) +
    formatElement('LongitudeDegrees', lng?.[index]);
  const children = [
    formatElement('Time', formatSampleTime(recording, tSec[index])),
    formatElement('Position', position),
    formatElement('AltitudeMeters', altM?.[index]),
    formatElement('DistanceMeters', distanceM?.[index]),
    formatElement('HeartRateBpm', formatElement('Value', hr?.[index])),
    formatElement('Cadence', cadence?.[index]),
    formatElement(
      'Extensions',
      formatElement('ax:TPX', formatElement('ax:Watts', powerW?.[index])),
    ),
  ];
  return formatElement('Trackpoint', children.join(''));
}

/** A TCX activity. The format has no name, and no sport for a walk. */
export function encodeTcxActivity(recording: Recording): Uint8Array {
  const { tSec, lapStartsSec } = recording.stream;
  const summarizeRange = createRangeSummarizer(recording.stream);
  const startIndexes = [0, ...lapStartsSec].map((startSec) => findFloorIndex(tSec, startSec));
  const laps = startIndexes.flatMap((startIdx, lapIndex) => {
    const nextStartIdx = startIndexes[lapIndex + 1] ?? tSec.length;
    const totals = summarizeRange(startIdx, Math.min(nextStartIdx, tSec.length - 1));
    return [
      `<Lap StartTime="${formatSampleTime(recording, tSec[startIdx])}">`,
      formatElement('TotalTimeSeconds', totals.movingSec),
      formatElement('DistanceMeters', totals.distanceM),
      '<Track>',
      ...Array.from({ length: nextStartIdx - startIdx }, (_, offset) =>
        formatTrackpoint(recording, startIdx + offset),
      ),
      '</Track></Lap>',
    ];
  });
  return encodeXmlDocument([
    '<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ax="http://www.garmin.com/xmlschemas/ActivityExtension/v2">',
    `<Activities><Activity Sport="${SPORT_NAMES[recording.sport]}">`,
    formatElement('Id', recording.startAt),
    ...laps,
    '</Activity></Activities></TrainingCenterDatabase>',
  ]);
}
