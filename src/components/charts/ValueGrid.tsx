import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../common/AppText';
import { getPlotY, type ValueAxis } from './chartGeometry';
import { AXIS_WIDTH } from './IndexedChartFrame';

const LABEL_HEIGHT = 14;
const LABEL_GAP = 6;

interface ValueGridProps {
  axis: ValueAxis;
  height: number;
  formatValue: (value: number) => string;
}

/** Grid lines behind a plot of an `IndexedChartFrame`, with their labels to its left. */
export function ValueGrid({ axis, height, formatValue }: ValueGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      {axis.ticks.map((tick) => (
        <View key={tick} style={[styles.tick, { top: getPlotY(axis, tick, height) }]}>
          <AppText
            variant="caption"
            color="textTertiary"
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {formatValue(tick)}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tick: {
    position: 'absolute',
    left: -AXIS_WIDTH - LABEL_GAP,
    right: 0,
    marginTop: -LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: LABEL_GAP,
  },
  label: {
    width: AXIS_WIDTH,
    textAlign: 'right',
    fontSize: 10,
    lineHeight: LABEL_HEIGHT,
    fontWeight: '600',
  },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
