import type { DecidingStretch } from '@tornante/core/replay/decidingStretch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { useFormatters } from '../../../hooks/useFormatters';
import { getTint } from '../../../theme/colorUtils';
import { RADII, SPACING } from '../../../theme/tokens';
import { describeStretch } from './describeStretch';
import type { ColoredRacer, Racer } from './racer';

interface DecidingStretchCardProps {
  reference: Racer;
  rival: ColoredRacer;
  /** Null if both took the same time. */
  stretch: DecidingStretch | null;
  onPlayFrom: (distanceM: number) => void;
}

/** "Where it was won or lost", in the color that marks that stretch on the chart and the map. */
export function DecidingStretchCard({
  reference,
  rival,
  stretch,
  onPlayFrom,
}: DecidingStretchCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const outcome = stretch && (stretch.gainSec > 0 ? 'won' : 'lost');
  return (
    <View style={[styles.card, { backgroundColor: getTint(rival.color, 0.14) }]}>
      <View style={styles.texts}>
        <AppText role="heading" variant="caption" color="textSecondary">
          {t(`races.analysis.${outcome ?? 'tied'}`, { name: rival.label })}
        </AppText>
        <AppText variant="rowTitle">
          {stretch
            ? describeStretch(stretch, reference.label, formatters)
            : t('races.analysis.sameTime', { time: formatters.formatClock(reference.elapsedSec) })}
        </AppText>
      </View>
      {stretch && !stretch.isWholeSegment && (
        <IconButton
          icon="play-forward"
          variant="floating"
          label={t('races.analysis.playStretch')}
          onPress={() => onPlayFrom(stretch.startM)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});
