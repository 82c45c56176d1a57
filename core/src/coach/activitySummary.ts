import { computeBests } from '../history/bests';
import { getRecentPeriodStart, RECENT_PERIOD_DAYS } from '../history/fitness';
import { selectRowsBetween } from '../history/summaryRow';
import { sumValues } from '../numeric/statistics';
import { formatDuration, formatEffortDuration, formatNumber } from '../units/numberFormat';
import { createUnitFormatters, formatHeartRate, formatPower } from '../units/unitFormatters';
import { isFootSport, SPORTS, type UnitSystem } from '../users/user';
import { formatSummaryDate } from './summaryDate';
import type { CoachActivity, SummaryInput } from './summaryInput';

const LISTED_ACTIVITY_COUNT = 14;

const ZONE_KINDS = [
  { field: 'powerZoneSec', label: 'Power' },
  { field: 'hrZoneSec', label: 'Heart rate' },
  { field: 'paceZoneSec', label: 'Pace' },
] as const;

function describePowerBests({ rows, today }: SummaryInput): string[] {
  const recentBests = computeBests(selectRowsBetween(rows, getRecentPeriodStart(today), today));
  return computeBests(rows).map((allTime) => {
    const recent = recentBests.find(({ durationSec }) => durationSec === allTime.durationSec);
    const label = `${formatEffortDuration(allTime.durationSec)} power`;
    const allTimeText = `all-time best ${formatPower(allTime.watts).text} on ${formatSummaryDate(allTime.localDate)}`;
    if (!recent) return `${label}: none in ${RECENT_PERIOD_DAYS} days; ${allTimeText}`;
    const recentText = `${formatPower(recent.watts).text} (${formatNumber(recent.wattsPerKg, 1)} W/kg) on ${formatSummaryDate(recent.localDate)}`;
    return recent.activityId === allTime.activityId
      ? `${label}: ${recentText}, the all-time best`
      : `${label}: ${recentText}, ${formatNumber((100 * recent.watts) / allTime.watts)}% of the ${allTimeText}`;
  });
}

export function describeBests(input: SummaryInput): string[] {
  const { user, activities } = input;
  const { formatDistance } = createUnitFormatters(user.units);
  const longestLines = SPORTS.flatMap((sport) => {
    const [longest] = activities
      .filter((activity) => activity.sport === sport && activity.distanceM > 0)
      .sort((a, b) => b.distanceM - a.distanceM);
    if (!longest) return [];
    return `Longest ${sport} in ${RECENT_PERIOD_DAYS} days: ${formatDistance(longest.distanceM).text} on ${formatSummaryDate(longest.localDate)}`;
  });
  return [...(isFootSport(user.sport) ? [] : describePowerBests(input)), ...longestLines];
}

export function describeZones({ user, activities }: SummaryInput): string[] {
  return ZONE_KINDS.flatMap(({ field, label }) => {
    if (field === 'powerZoneSec' && isFootSport(user.sport)) return [];
    const zoneTimes = activities
      .map((activity) => activity[field])
      .filter((times) => times !== null);
    const totalSec = sumValues(zoneTimes.flat());
    if (totalSec === 0) return [];
    const shares = zoneTimes[0].map((_, zoneIndex) => {
      const zoneSec = sumValues(zoneTimes.map((times) => times[zoneIndex]));
      return `Z${zoneIndex + 1} ${formatNumber((100 * zoneSec) / totalSec)}%`;
    });
    return `${label}, ${formatDuration(totalSec)} in ${RECENT_PERIOD_DAYS} days: ${shares.join(', ')}`;
  });
}

function describeActivity(activity: CoachActivity, units: UnitSystem, showsPower: boolean): string {
  const { formatDistance, formatHeight, formatSpeedAsPace } = createUnitFormatters(units);
  const { sport, distanceM, movingSec, npW, intensityFactor, avgHr, tss } = activity;
  const estimateNote = activity.tssSource === 'heartRate' ? ' (estimated from heart rate)' : '';
  const figures = [
    distanceM > 0 && formatDistance(distanceM).text,
    formatDuration(movingSec),
    activity.elevGainM > 0 && `${formatHeight(activity.elevGainM).text} climbed`,
    isFootSport(sport) && distanceM > 0 && `pace ${formatSpeedAsPace(distanceM / movingSec).text}`,
    showsPower && npW !== null && `NP ${formatPower(npW).text}`,
    showsPower && intensityFactor !== null && `IF ${formatNumber(intensityFactor, 2)}`,
    avgHr !== null && `average ${formatHeartRate(avgHr).text}`,
    tss === null ? 'no TSS' : `TSS ${formatNumber(tss)}${estimateNote}`,
  ];
  return `${formatSummaryDate(activity.localDate)} ${sport}: ${figures.filter(Boolean).join(', ')}`;
}

export function describeLatestActivities({ user, activities }: SummaryInput): string[] {
  return activities
    .slice(0, LISTED_ACTIVITY_COUNT)
    .map((activity) => describeActivity(activity, user.units, !isFootSport(user.sport)));
}
