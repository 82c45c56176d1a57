import type { Medal, MedalKind } from '@tornante/core/history/medal';
import { formatNumber } from '@tornante/core/units/numberFormat';
import { isFootSport } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DuskBackdrop } from '../../../components/artwork/DuskBackdrop';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Touchable } from '../../../components/common/Touchable';
import { MedalBadge } from '../../../components/medals/MedalBadge';
import { useUser } from '../../../stores/sessionStore';
import { getTint } from '../../../theme/colorUtils';
import { createThemedStyles } from '../../../theme/createThemedStyles';

const TALLY_KINDS: MedalKind[] = ['powerBest', 'distanceBest', 'climbBest', 'gauntletWin'];

interface MedalTallyProps {
  medals: Medal[];
  selectedKind: MedalKind | null;
  onSelectKind: (kind: MedalKind | null) => void;
}

/** The count of each kind. Pressing a kind filters the list, and pressing it again clears that. */
export function MedalTally({ medals, selectedKind, onSelectKind }: MedalTallyProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sport } = useUser();
  const tallies = TALLY_KINDS.map((kind) => ({
    kind,
    label: t(`history.medals.kind.${kind}`),
    count: medals.filter((medal) => medal.kind === kind).length,
  })).filter(({ kind, count }) => count > 0 || kind !== 'powerBest' || !isFootSport(sport));

  return (
    <Card padding="none" style={styles.card}>
      <DuskBackdrop />
      <View accessible style={styles.total}>
        <AppText variant="hero" color="onOverlay">
          {formatNumber(medals.length)}
        </AppText>
        <AppText variant="label" color="onOverlaySecondary">
          {t('history.medals.total', { count: medals.length })}
        </AppText>
      </View>
      <View style={styles.kinds}>
        {tallies.map(({ kind, label, count }) => (
          <Touchable
            key={kind}
            aria-label={`${label}: ${count}`}
            aria-selected={kind === selectedKind}
            isDisabled={count === 0}
            onPress={() => onSelectKind(kind === selectedKind ? null : kind)}
            style={[styles.kind, kind === selectedKind && styles.selectedKind]}
          >
            <MedalBadge kind={kind} />
            <AppText variant="figure" color="onOverlay">
              {count}
            </AppText>
            <AppText variant="caption" color="onOverlay" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  total: { alignItems: 'center', paddingTop: spacing.sm },
  kinds: { flexDirection: 'row' },
  kind: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  selectedKind: { backgroundColor: getTint(colors.onOverlay, 0.16) },
}));
