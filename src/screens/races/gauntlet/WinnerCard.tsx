import { getUploadDeadline, hasSegment, isAcceptingUploads } from '@tornante/core/races/gauntlet';
import { formatClock } from '@tornante/core/units/numberFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { MedalBadge } from '../../../components/medals/MedalBadge';
import { useNow } from '../../../hooks/useNow';
import { formatDateTime } from '../../../i18n/dateFormat';
import { getTint } from '../../../theme/colorUtils';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { formatGap } from '../gapFormat';
import type { GauntletWithStandings } from './useGauntlet';

/** `standings` must not be empty. */
export function WinnerCard({ gauntlet, standings }: GauntletWithStandings): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const winners = standings.filter(({ rank }) => rank === 1);
  const runnerUp = standings.at(winners.length);
  return (
    <View accessible style={styles.card}>
      <View style={styles.row}>
        <MedalBadge kind="gauntletWin" size={56} />
        <View style={styles.texts}>
          <AppText variant="overline" color="textSecondary">
            {t('races.gauntlet.winner', { count: winners.length })}
          </AppText>
          <AppText variant="heading">
            {winners.map(({ displayName }) => displayName).join(', ')}
          </AppText>
        </View>
        <View style={styles.result}>
          <AppText variant="figure">{formatClock(winners[0].elapsedSec)}</AppText>
          {runnerUp && (
            <AppText variant="caption" color="textSecondary">
              {t('races.gauntlet.winningMargin', { gap: formatGap(runnerUp.gapSec) })}
            </AppText>
          )}
        </View>
      </View>
      {hasSegment(gauntlet) && isAcceptingUploads(gauntlet, now) && (
        <AppText variant="detail" color="textSecondary">
          {t('races.gauntlet.uploadsOpen', {
            deadline: formatDateTime(getUploadDeadline(gauntlet).toISOString()),
          })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: getTint(colors.medal.gold, 0.5),
    borderRadius: radii.card,
    backgroundColor: getTint(colors.medal.gold, 0.14),
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  result: { alignItems: 'flex-end' },
}));
