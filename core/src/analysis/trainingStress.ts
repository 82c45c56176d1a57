import { secondsInHour } from 'date-fns/constants';

import { sumValues } from '../numeric/statistics';

const TSS_PER_HOUR_BY_HR_ZONE = [20, 40, 60, 85, 110];

export function computePowerTss(movingSec: number, npW: number, ftpW: number): number {
  const intensityFactor = npW / ftpW;
  return ((movingSec * npW * intensityFactor) / (ftpW * secondsInHour)) * 100;
}

export function estimateHrTss(hrZoneSec: number[]): number {
  return sumValues(
    hrZoneSec.map((zoneSec, index) => (zoneSec / secondsInHour) * TSS_PER_HOUR_BY_HR_ZONE[index]),
  );
}
