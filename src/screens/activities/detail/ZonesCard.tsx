import {
  getHrZoneRangesBpm,
  getPaceZoneRangesSecPerKm,
  getPowerZoneRangesW,
  type ZoneRange,
} from '@tornante/core/analysis/zones';
import type { Activity } from '@tornante/core/history/activity';
import type { Quantity } from '@tornante/core/units/unitFormatters';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ZoneBars } from '../../../components/charts/ZoneBars';
import { Card } from '../../../components/common/Card';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Tag } from '../../../components/common/Tag';
import { useFormatters, type Formatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../theme/useTheme';

interface ZoneSet {
  kind: 'power' | 'heartRate' | 'pace';
  durationsSec: number[];
  ranges: ZoneRange[];
  formatBound: (value: number) => Quantity;
}

function listZoneSets(activity: Activity, formatters: Formatters): ZoneSet[] {
  const { powerZoneSec, hrZoneSec, paceZoneSec, thresholds } = activity;
  const zoneSets: ZoneSet[] = [];
  if (powerZoneSec && thresholds.ftpW !== null) {
    zoneSets.push({
      kind: 'power',
      durationsSec: powerZoneSec,
      ranges: getPowerZoneRangesW(thresholds.ftpW, thresholds.powerZoneBoundsPct),
      formatBound: formatters.formatPower,
    });
  }
  if (paceZoneSec && thresholds.thresholdPaceSecPerKm !== null) {
    zoneSets.push({
      kind: 'pace',
      durationsSec: paceZoneSec,
      ranges: getPaceZoneRangesSecPerKm(thresholds.thresholdPaceSecPerKm),
      formatBound: formatters.formatPace,
    });
  }
  if (hrZoneSec && thresholds.maxHr !== null) {
    zoneSets.push({
      kind: 'heartRate',
      durationsSec: hrZoneSec,
      ranges: getHrZoneRangesBpm(thresholds.maxHr, thresholds.hrZoneBoundsPct),
      formatBound: formatters.formatHeartRate,
    });
  }
  return zoneSets;
}

function formatZoneRange({ min, max }: ZoneRange, formatBound: ZoneSet['formatBound']): string {
  if (max === null) return `≥ ${formatBound(min ?? 0).text}`;
  return `${min === null ? '≤ ' : `${formatBound(min).value}–`}${formatBound(max).text}`;
}

export function ZonesCard({ activity }: { activity: Activity }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const zoneSets = listZoneSets(activity, useFormatters());
  const [selectedKind, setSelectedKind] = useState<ZoneSet['kind']>();
  if (zoneSets.length === 0) return null;

  const { kind, durationsSec, ranges, formatBound } =
    zoneSets.find((zoneSet) => zoneSet.kind === selectedKind) ?? zoneSets[0];
  const isPower = kind === 'power';
  const names = t(isPower ? 'activities.zones.powerNames' : 'activities.zones.effortNames', {
    returnObjects: true,
  });
  const options = zoneSets.map((zoneSet) => ({
    value: zoneSet.kind,
    label: t(`activities.zones.kinds.${zoneSet.kind}`),
  }));
  return (
    <Card
      padding="compact"
      title={t('activities.zones.title')}
      trailing={options.length === 1 && <Tag tone="neutral" label={options[0].label} />}
    >
      {options.length > 1 && (
        <SegmentedControl
          variant="tabs"
          options={options}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
      <ZoneBars
        zones={durationsSec.map((durationSec, index) => ({
          durationSec,
          name: names[index],
          range: formatZoneRange(ranges[index], formatBound),
          color: (isPower ? colors.powerZones : colors.effortZones)[index],
        }))}
      />
    </Card>
  );
}
