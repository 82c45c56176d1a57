import { FORM_BAND_BOUNDS } from '@tornante/core/history/trainingAdvice';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../theme/useTheme';

const WIDTH = 116;
const HEIGHT = 96;
const RADIUS = 49;
const SWEEP_RAD = (250 * Math.PI) / 180;
const MIN_TSB = -46;
const MAX_TSB = 41;
/** Shortens each arc at both ends, which leaves a gap between their round caps. */
const ARC_INSET_TSB = 2;

const BAND_EDGES_TSB = [MIN_TSB, ...Object.values(FORM_BAND_BOUNDS), MAX_TSB];

function getArcPoint(tsb: number): { x: number; y: number } {
  const fraction = (Math.min(MAX_TSB, Math.max(MIN_TSB, tsb)) - MIN_TSB) / (MAX_TSB - MIN_TSB);
  const angleRad = (fraction - 0.5) * SWEEP_RAD;
  return { x: WIDTH / 2 + RADIUS * Math.sin(angleRad), y: WIDTH / 2 - RADIUS * Math.cos(angleRad) };
}

function buildArcPath(minTsb: number, maxTsb: number): string {
  const start = getArcPoint(minTsb + ARC_INSET_TSB);
  const end = getArcPoint(maxTsb - ARC_INSET_TSB);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

interface FormGaugeProps {
  tsb: number;
  /** Centered in the dial. */
  children: ReactNode;
}

/** A dial of the five form bands, from overloaded to fully rested, for a dark background. */
export function FormGauge({ tsb, children }: FormGaugeProps): ReactElement {
  const { colors } = useTheme();
  const bandColors = [...colors.effortZones].reverse();
  const marker = getArcPoint(tsb);
  return (
    <View style={styles.gauge}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {bandColors.map((color, index) => (
          <Path
            key={color}
            d={buildArcPath(BAND_EDGES_TSB[index], BAND_EDGES_TSB[index + 1])}
            fill="none"
            stroke={color}
            strokeWidth={7}
            strokeLinecap="round"
          />
        ))}
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={7.5}
          fill={colors.onOverlay}
          stroke={colors.onPrimary}
          strokeWidth={3}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 4,
  },
});
