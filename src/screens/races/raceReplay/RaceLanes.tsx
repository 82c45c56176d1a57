import { getGapSec } from '@tornante/core/replay/raceTimeline';
import { formatClock } from '@tornante/core/units/numberFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { LinearTransition, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useReadoutTimeSec, type Playback } from '../playback/usePlayback';
import { formatGap, formatGapSeconds, formatSignedGap, type ColoredRacer } from './racer';
import type { RaceLineup } from './useRaceLineup';
import type { RacerMotion } from './useRacerMotions';

interface LaneProps {
  racer: ColoredRacer;
  motion: RacerMotion;
  lengthM: number;
  rank: number;
  valueText: string;
  accessibilityLabel: string;
  isRival?: boolean;
  onPress?: () => void;
}

function Lane({
  racer,
  motion,
  lengthM,
  rank,
  valueText,
  accessibilityLabel,
  isRival,
  onPress,
}: LaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { distanceM } = motion;
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: (distanceM.get() ?? 0) / lengthM }],
  }));
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={accessibilityLabel}
      {...(onPress && {
        onPress,
        'aria-selected': isRival,
        accessibilityHint: t('races.race.compareHint'),
      })}
      style={[styles.lane, isRival && styles.rivalLane]}
    >
      <AppText
        variant="figureSmall"
        color={rank === 1 ? 'text' : 'textTertiary'}
        align="center"
        style={styles.rank}
      >
        {rank}
      </AppText>
      <Avatar name={racer.displayName} color={racer.color} size={28} />
      <View style={styles.middle}>
        <AppText variant="label" numberOfLines={1}>
          {racer.label}
        </AppText>
        <View style={styles.track}>
          <Animated.View style={[styles.bar, { backgroundColor: racer.color }, barStyle]} />
        </View>
      </View>
      <AppText
        variant="figure"
        color={onPress ? 'text' : 'primaryText'}
        align="right"
        style={styles.value}
      >
        {valueText}
      </AppText>
    </Container>
  );
}

interface RaceLanesProps {
  lineup: RaceLineup;
  motions: RacerMotion[];
  playback: Playback;
  lengthM: number;
}

/** A progress bar per racer, in race order, with the reference's running time and each ghost's gap. */
export function RaceLanes({ lineup, motions, playback, lengthM }: RaceLanesProps): ReactElement {
  const { t } = useTranslation();
  const { racers, timeline, rival } = lineup;
  const readoutSec = useReadoutTimeSec(playback);
  const gapsSec = racers.map((_, index) => Math.round(getGapSec(timeline, index, readoutSec)));
  const referenceSec = Math.min(
    racers[0].elapsedSec,
    Math.max(0, readoutSec - timeline.racerTimesSec[0][0]),
  );

  function describeGap(name: string, gapSec: number): string {
    if (gapSec === 0) return t('races.race.level', { name });
    return t(gapSec > 0 ? 'races.race.behind' : 'races.race.ahead', {
      name,
      gap: formatGap(gapSec),
    });
  }

  function renderLane(racerIndex: number): ReactElement {
    const [racer, gapSec] = [racers[racerIndex], gapsSec[racerIndex]];
    const rank = 1 + gapsSec.filter((otherSec) => otherSec < gapSec).length;
    const laneProps = { racer, motion: motions[racerIndex], lengthM, rank };
    if (racerIndex === 0) {
      const time = formatClock(referenceSec);
      return (
        <Lane {...laneProps} valueText={time} accessibilityLabel={`${racer.label}: ${time}`} />
      );
    }
    return (
      <Lane
        {...laneProps}
        valueText={formatSignedGap(gapSec, formatGapSeconds)}
        accessibilityLabel={describeGap(racer.label, gapSec)}
        isRival={racers.length > 2 && racer.id === rival?.id}
        onPress={() => lineup.selectRival(racer.id)}
      />
    );
  }

  const raceOrder = [...racers.keys()].sort((first, second) => gapsSec[first] - gapsSec[second]);
  return (
    <View>
      {raceOrder.map((racerIndex) => (
        <Animated.View key={racers[racerIndex].id} layout={LinearTransition}>
          {renderLane(racerIndex)}
        </Animated.View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  lane: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.thumbnail,
  },
  rivalLane: { backgroundColor: colors.inset },
  rank: { minWidth: 14 },
  middle: { flex: 1, gap: 3 },
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  bar: { flex: 1, transformOrigin: 'left' },
  value: { minWidth: 72 },
}));
