import {
  getHrZoneRangesBpm,
  getPaceZoneRangesSecPerKm,
  getPowerZoneRangesW,
  type ZoneRange,
} from '../analysis/zones';
import { getProvisionalEndDate, RECENT_PERIOD_DAYS } from '../history/fitness';
import { createUnitFormatters, formatHeartRate, formatPower } from '../units/unitFormatters';
import { isFootSport } from '../users/user';
import { describeBests, describeLatestActivities, describeZones } from './activitySummary';
import type { SummarySection } from './coachMessage';
import { describeAdvice, describeForm, describeWeeks } from './loadSummary';
import { formatSummaryDate } from './summaryDate';
import { SUMMARY_TITLES, type SummaryInput } from './summaryInput';

function formatZoneRanges(ranges: ZoneRange[], formatValue: (value: number) => string): string {
  const formatRange = ({ min, max }: ZoneRange): string => {
    const ends = [min, max].filter((end) => end !== null).map(formatValue);
    if (min === null) return `up to ${ends[0]}`;
    return max === null ? `from ${ends[0]}` : ends.join('–');
  };
  return ranges.map((range, index) => `Z${index + 1} ${formatRange(range)}`).join(', ');
}

function describeThresholds({ user }: SummaryInput): string[] {
  const { formatPace } = createUnitFormatters(user.units);
  const { ftpW, maxHr, thresholdPaceSecPerKm } = user;
  const lines: string[] = [];
  if (ftpW !== null && !isFootSport(user.sport)) {
    const zones = formatZoneRanges(getPowerZoneRangesW(ftpW, user.powerZoneBoundsPct), String);
    lines.push(`FTP: ${formatPower(ftpW).text} (${zones})`);
  }
  if (maxHr !== null) {
    const zones = formatZoneRanges(getHrZoneRangesBpm(maxHr, user.hrZoneBoundsPct), String);
    lines.push(`Maximum heart rate: ${formatHeartRate(maxHr).text} (${zones})`);
  }
  if (thresholdPaceSecPerKm !== null) {
    const ranges = getPaceZoneRangesSecPerKm(thresholdPaceSecPerKm);
    const zones = formatZoneRanges(ranges, (paceSecPerKm) => formatPace(paceSecPerKm).value);
    lines.push(`Threshold pace: ${formatPace(thresholdPaceSecPerKm).text} (${zones})`);
  }
  return lines;
}

function describeAthlete(input: SummaryInput): string[] {
  const { user, today } = input;
  return [
    `Today: ${formatSummaryDate(today)}`,
    `Main sport: ${user.sport}`,
    `Weight: ${createUnitFormatters(user.units).formatWeight(user.weightKg).text}`,
    ...describeThresholds(input),
  ];
}

function describeMissingData({ user, rows, activities, today }: SummaryInput): string[] {
  const isRider = !isFootSport(user.sport);
  const hasActivities = activities.length > 0;
  const unscoredCount = activities.filter(({ tss }) => tss === null).length;
  const provisionalEndDate = getProvisionalEndDate(rows);
  return [
    !hasActivities &&
      `No activities in the last ${RECENT_PERIOD_DAYS} days: link a source or import a file`,
    isRider && user.ftpW === null && 'FTP is not set in Settings, so power gives no TSS or zones',
    user.maxHr === null &&
      'Maximum heart rate is not set in Settings, so heart rate gives no TSS or zones',
    !isRider &&
      user.thresholdPaceSecPerKm === null &&
      'Threshold pace is not set in Settings, so there are no pace zones',
    isRider &&
      hasActivities &&
      activities.every(({ npW }) => npW === null) &&
      'No ride has power data',
    hasActivities &&
      activities.every(({ avgHr }) => avgHr === null) &&
      'No activity has heart rate',
    unscoredCount > 0 &&
      `Activities without TSS: ${unscoredCount} of ${activities.length}, so fitness and fatigue are understated`,
    provisionalEndDate !== null &&
      today <= provisionalEndDate &&
      `The history is short: fitness and form are understated until ${formatSummaryDate(provisionalEndDate)}`,
    'The app records no sleep, nutrition, illness, stress, perceived effort or goals',
  ].filter((line) => line !== false);
}

/** What the model receives and the user can inspect, with all of the arithmetic done. */
export function buildTrainingSummary(input: SummaryInput): SummarySection[] {
  return [
    { title: SUMMARY_TITLES.athlete, lines: describeAthlete(input) },
    { title: SUMMARY_TITLES.form, lines: describeForm(input) },
    { title: SUMMARY_TITLES.advice, lines: describeAdvice(input) },
    { title: SUMMARY_TITLES.weeks, lines: describeWeeks(input) },
    { title: SUMMARY_TITLES.bests, lines: describeBests(input) },
    { title: SUMMARY_TITLES.zones, lines: describeZones(input) },
    { title: SUMMARY_TITLES.activities, lines: describeLatestActivities(input) },
    { title: SUMMARY_TITLES.missing, lines: describeMissingData(input) },
  ].filter(({ lines }) => lines.length > 0);
}
