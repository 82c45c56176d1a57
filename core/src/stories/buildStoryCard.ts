import type { TrackPoint } from '../geometry/track';
import type { Activity } from '../history/activity';
import { computeMedals } from '../history/medal';
import { selectPublicRows, type SummaryRow } from '../history/summaryRow';
import { cropStream } from '../imports/cropStream';
import type { Stream } from '../imports/recording';
import { selectValues } from '../imports/streamChannels';
import { resampleSeries } from '../numeric/evenSeries';
import { encodeTrackPieces, trimTrack, type PrivacyOffset } from '../privacy/privacyZones';
import type { StoryCard, StoryProfile } from './story';

const PROFILE_POINT_COUNT = 64;

export interface StoryCardSources {
  activity: Activity;
  /** The stored, uncropped stream. */
  stream: Stream;
  privacyOffset: PrivacyOffset;
  /** The author's whole history, ascending by `startAt`. */
  rows: SummaryRow[];
}

/** Only of the visible track and only relative, so that it does not give away a home's altitude. */
function buildElevationProfile(stream: Stream, visibleTrack: TrackPoint[]): StoryProfile | null {
  const { distanceM, altM } = stream;
  if (!distanceM || !altM) return null;
  const indexes = visibleTrack
    .map(({ index }) => index)
    .filter((index) => !Number.isNaN(altM[index]));
  if (indexes.length < 2) return null;
  const { values } = resampleSeries(
    selectValues(distanceM, indexes),
    selectValues(altM, indexes),
    PROFILE_POINT_COUNT,
  );
  const lowestM = Math.min(...values);
  return { metric: 'elevation', values: values.map((heightM) => Math.round(heightM - lowestM)) };
}

function buildPowerProfile({ tSec, powerW }: Stream): StoryProfile | null {
  if (!powerW) return null;
  const { values } = resampleSeries(tSec, powerW, PROFILE_POINT_COUNT);
  return { metric: 'power', values: values.map((watts) => Math.round(watts) || 0) };
}

/**
 * The medals as others see them, which ignore private activities. The previous bests are left out,
 * as the activities that set them may become private later.
 */
function listPublicMedals(rows: SummaryRow[], activityId: string): StoryCard['medals'] {
  return computeMedals(selectPublicRows(rows)).flatMap((medal) =>
    medal.activityId === activityId && medal.kind !== 'gauntletWin'
      ? [{ ...medal, previousValue: null }]
      : [],
  );
}

export function buildStoryCard({
  activity,
  stream,
  privacyOffset,
  rows,
}: StoryCardSources): StoryCard {
  const { name, sport, startAt, localDate, utcOffsetMin, unrankedReason } = activity;
  const { distanceM, movingSec, elevGainM, avgPowerW, edits } = activity;
  const pieces = trimTrack(stream, edits.crop, privacyOffset);
  const profile =
    buildElevationProfile(stream, pieces.flat()) ??
    (avgPowerW === null ? null : buildPowerProfile(cropStream(stream, edits.crop)));
  return {
    name,
    sport,
    startAt,
    localDate,
    utcOffsetMin,
    distanceM,
    movingSec,
    elevGainM,
    avgPowerW,
    unrankedReason,
    polylines: encodeTrackPieces(pieces),
    profile,
    medals: listPublicMedals(rows, activity.id),
  };
}
