import { useNavigation } from '@react-navigation/native';
import type { Activity } from '@tornante/core/history/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import type { Stat } from '../../../components/common/StatBlock';
import { StatGrid } from '../../../components/common/StatGrid';
import { useFormatters } from '../../../hooks/useFormatters';
import { getWordingContext } from '../../../i18n/sportWording';

/** The threshold whose absence leaves this activity's sensor data unused for TSS. */
function findMissingThreshold(activity: Activity): 'ftpW' | 'maxHr' | null {
  const { npW, avgHr, tss, thresholds } = activity;
  if (npW !== null && thresholds.ftpW === null) return 'ftpW';
  return tss === null && avgHr !== null && thresholds.maxHr === null ? 'maxHr' : null;
}

export function TrainingLoadCard({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatPower, formatHeartRate } = useFormatters();
  const { npW, tss, tssSource, thresholds } = activity;
  const missingField = findMissingThreshold(activity);

  const tssStat: Stat = {
    label: t('activities.stats.tss'),
    value: formatNumber(tss),
    metric: 'tss',
  };
  const powerStats: Stat[] = [
    {
      label: t('activities.stats.normalizedPower'),
      ...formatPower(npW),
      metric: 'normalizedPower',
    },
    {
      label: t('activities.stats.intensityFactor'),
      value: formatNumber(activity.intensityFactor, 2),
      metric: 'intensityFactor',
    },
    tssStat,
    { label: t('activities.stats.avgPower'), ...formatPower(activity.avgPowerW) },
    { label: t('activities.stats.work'), value: formatNumber(activity.workKj), unit: 'kJ' },
    { label: t('activities.stats.ftp'), ...formatPower(thresholds.ftpW), metric: 'ftp' },
  ];
  const heartRateStats: Stat[] =
    activity.peakHr === null
      ? [tssStat]
      : [tssStat, { label: t('activities.stats.peakHr'), ...formatHeartRate(activity.peakHr) }];

  function describeSource(): string {
    if (tssSource === 'power') return t('activities.load.fromPower');
    if (tssSource === 'heartRate') {
      return t('activities.load.fromHeartRate', { maxHr: formatHeartRate(thresholds.maxHr).text });
    }
    return t('activities.load.noSensor', { context: getWordingContext(activity.sport) });
  }

  return (
    <Card padding="compact" title={t('activities.load.title')}>
      <StatGrid stats={npW === null ? heartRateStats : powerStats} />
      {(tss !== null || missingField === null) && (
        <AppText variant="detail" color="textSecondary" align="center">
          {describeSource()}
        </AppText>
      )}
      {missingField && (
        <Notice
          tone="primary"
          message={t(`activities.load.missing.${missingField}`)}
          action={{
            label: t(`activities.load.add.${missingField}`),
            onPress: () => navigation.navigate('EditThresholds', { field: missingField }),
          }}
        />
      )}
    </Card>
  );
}
