import type { Recording } from '@tornante/core/imports/recording';
import { listPresentIndexes } from '@tornante/core/imports/streamChannels';

import { encodeXmlDocument, formatElement, formatSampleTime } from './xmlElements';

const TRACK_TYPES = { ride: 'cycling', run: 'running', walk: 'walking' };

function formatTrackPoint(recording: Recording, index: number): string {
  const { tSec, lat, lng, altM, powerW, hr, cadence } = recording.stream;
  const sensors =
    formatElement('gpxtpx:hr', hr?.[index]) + formatElement('gpxtpx:cad', cadence?.[index]);
  const extensions =
    formatElement('power', powerW?.[index]) + formatElement('gpxtpx:TrackPointExtension', sensors);
  return [
    `<trkpt lat="${lat?.[index]}" lon="${lng?.[index]}">`,
    formatElement('ele', altM?.[index]),
    formatElement('time', formatSampleTime(recording, tSec[index])),
    formatElement('extensions', extensions),
    '</trkpt>',
  ].join('');
}

/** A GPX track of the samples that have a position. */
export function encodeGpxActivity(recording: Recording): Uint8Array {
  const { lat } = recording.stream;
  const typePrefix = recording.isVirtual ? 'virtual_' : recording.isEBike ? 'e_bike_' : '';
  return encodeXmlDocument([
    '<gpx version="1.1" creator="Tornante" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">',
    '<trk>',
    formatElement('name', recording.name?.replace(/&/g, '&amp;').replace(/</g, '&lt;')),
    formatElement('type', typePrefix + TRACK_TYPES[recording.sport]),
    '<trkseg>',
    ...Array.from(lat ? listPresentIndexes(lat) : [], (index) =>
      formatTrackPoint(recording, index),
    ),
    '</trkseg></trk></gpx>',
  ]);
}
