import { getPaceZoneRangesSecPerKm, type ZoneRange } from '@tornante/core/analysis/zones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { useFormatters } from '../../hooks/useFormatters';
import { useUser } from '../../stores/sessionStore';
import { useTheme } from '../../theme/useTheme';
import { ZoneRow } from './ZoneRow';

export function PaceZonesCard(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPace } = useFormatters();
  const { thresholdPaceSecPerKm } = useUser();
  if (thresholdPaceSecPerKm === null) return null;
  const names = t('activities.zones.effortNames', { returnObjects: true });

  function describeRange({ min, max }: ZoneRange): string {
    const [fastest, slowest] = [formatPace(min ?? 0), formatPace(max ?? 0)];
    if (max === null) return t('settings.paceZones.slowest', { pace: fastest.text });
    if (min === null) return t('settings.paceZones.fastest', { pace: slowest.text });
    return t('settings.zoneEditor.range', {
      min: fastest.value,
      max: slowest.value,
      unit: slowest.unit,
    });
  }

  return (
    <Card padding="compact" title={t('settings.paceZones.title')}>
      <AppText variant="detail" color="textSecondary">
        {t('settings.paceZones.description', { pace: formatPace(thresholdPaceSecPerKm).text })}
      </AppText>
      {getPaceZoneRangesSecPerKm(thresholdPaceSecPerKm).map((range, index) => (
        <ZoneRow
          key={names[index]}
          zoneNumber={index + 1}
          color={colors.effortZones[index]}
          name={names[index]}
          rangeText={describeRange(range)}
        />
      ))}
    </Card>
  );
}
