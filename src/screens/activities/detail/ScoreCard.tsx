import type { Activity } from '@tornante/core/history/activity';
import { MAX_SCORE_PARTS } from '@tornante/core/history/score';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreBadge } from '../../../components/activities/ScoreBadge';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { MetricInfo } from '../../../components/common/MetricInfo';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { getWordingContext } from '../../../i18n/sportWording';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { roundScoreParts } from './roundScoreParts';

const SCORE_PARTS = ['load', 'bests', 'climbs'] as const;

export function ScoreCard({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { score, scoreParts, sport } = activity;
  const parts = scoreParts && score !== null ? roundScoreParts(scoreParts, score) : null;
  return (
    <Card
      padding="compact"
      title={t('activities.score.title', { context: getWordingContext(sport) })}
      trailing={<MetricInfo metric="score" />}
    >
      <View style={styles.row}>
        <ScoreBadge score={score} size={92} />
        <View style={styles.parts}>
          {parts === null ? (
            <AppText color="textSecondary">{t('activities.scorePending')}</AppText>
          ) : (
            SCORE_PARTS.map((part) => {
              const label = t(`activities.score.parts.${part}`);
              const [points, max] = [parts[part], MAX_SCORE_PARTS[part]];
              const summary = t('activities.score.part', { label, points, max });
              return (
                <View key={part} accessible aria-label={summary} style={styles.part}>
                  <View style={styles.partTexts}>
                    <AppText variant="label">{label}</AppText>
                    <AppText variant="label">
                      {points}
                      <AppText variant="caption" color="textTertiary">{` / ${max}`}</AppText>
                    </AppText>
                  </View>
                  <ProgressBar isCompact progress={points / max} color={colors.primary} />
                </View>
              );
            })
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  parts: { flex: 1, gap: SPACING.sm },
  part: { gap: SPACING.xxs },
  partTexts: { flexDirection: 'row', justifyContent: 'space-between' },
});
