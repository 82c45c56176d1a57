import { getGapSec } from '@tornante/core/replay/raceTimeline';
import { formatClock } from '@tornante/core/units/numberFormat';
import { getFirstName } from '@tornante/core/users/nameParts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { i18n } from '../../../i18n';
import { formatDate } from '../../../i18n/dateFormat';
import { SPACING } from '../../../theme/tokens';
import { formatGap, formatGapSeconds, formatSignedGap } from '../gapFormat';
import { useReadoutTimeSec, type Playback } from '../playback/usePlayback';
import type { Racer } from './racer';
import { RacerTile } from './RacerTile';
import type { RaceLineup } from './useRaceLineup';

const MAX_WIDE_TILE_COUNT = 2;

function describeGap(name: string, gapSec: number): string {
  if (gapSec === 0) return i18n.t('races.race.level', { name });
  return i18n.t(gapSec > 0 ? 'races.race.behind' : 'races.race.ahead', {
    name,
    gap: formatGap(gapSec),
  });
}

/** A first name, or the date of one of the viewer's earlier efforts. */
function getShortLabel({ label, isViewer, startAt }: Racer, isReference: boolean): string {
  return isViewer && !isReference ? formatDate(startAt) : getFirstName(label);
}

interface RaceOrderProps {
  lineup: RaceLineup;
  playback: Playback;
}

/** The racers side by side from first to last, with the reference's time and each ghost's gap. */
export function RaceOrder({ lineup, playback }: RaceOrderProps): ReactElement {
  const { racers, timeline, rival } = lineup;
  const readoutSec = useReadoutTimeSec(playback);
  const gapsSec = racers.map((_, index) => Math.round(getGapSec(timeline, index, readoutSec)));
  const isWide = racers.length <= MAX_WIDE_TILE_COUNT;

  function renderTile(racerIndex: number): ReactElement {
    const [racer, gapSec] = [racers[racerIndex], gapsSec[racerIndex]];
    const isReference = racerIndex === 0;
    const tileProps = {
      racer,
      isWide,
      name: isWide ? racer.label : getShortLabel(racer, isReference),
      rank: rival ? 1 + gapsSec.filter((otherSec) => otherSec < gapSec).length : null,
    };
    if (isReference) {
      const runningSec = Math.max(0, readoutSec - timeline.racerTimesSec[0][0]);
      const time = formatClock(Math.min(racer.elapsedSec, runningSec));
      return (
        <RacerTile {...tileProps} valueText={time} accessibilityLabel={`${racer.label}: ${time}`} />
      );
    }
    return (
      <RacerTile
        {...tileProps}
        valueText={formatSignedGap(gapSec, formatGapSeconds)}
        accessibilityLabel={describeGap(racer.label, gapSec)}
        isRival={!isWide && racer.id === rival?.id}
        onPress={() => lineup.selectRival(racer.id)}
      />
    );
  }

  const order = [...racers.keys()].sort((first, second) => gapsSec[first] - gapsSec[second]);
  return (
    <View style={styles.row}>
      {order.map((racerIndex) => (
        <Animated.View key={racers[racerIndex].id} layout={LinearTransition} style={styles.cell}>
          {renderTile(racerIndex)}
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  cell: { flex: 1 },
});
