import { getSeriesValue, type EvenSeries } from '@tornante/core/numeric/evenSeries';

const PREFERRED_BAND_LENGTH_M = 500;
/** Over a shorter band, altimeter noise would dominate the grade. */
const MIN_BAND_LENGTH_M = 50;
const MIN_BAND_COUNT = 12;
const MAX_BAND_COUNT = 80;

/** The average grades of equally long stretches of an altitude series, from start to end. */
export function computeBandGradesPct(altitudesM: EvenSeries): number[] {
  const lengthM = altitudesM.endX - altitudesM.startX;
  const preferredCount = Math.max(MIN_BAND_COUNT, lengthM / PREFERRED_BAND_LENGTH_M);
  const bandCount = Math.max(
    1,
    Math.round(Math.min(preferredCount, MAX_BAND_COUNT, lengthM / MIN_BAND_LENGTH_M)),
  );
  const bandLengthM = lengthM / bandCount;
  const getEdgeAltitudeM = (edgeIndex: number): number =>
    getSeriesValue(altitudesM, altitudesM.startX + edgeIndex * bandLengthM);
  return Array.from(
    { length: bandCount },
    (_, index) => (100 * (getEdgeAltitudeM(index + 1) - getEdgeAltitudeM(index))) / bandLengthM,
  );
}
