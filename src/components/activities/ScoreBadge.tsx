import { MAX_SCORE } from '@tornante/core/history/score';
import { formatNumber } from '@tornante/core/units/numberFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

interface ScoreBadgeProps {
  /** Null while the activity is not scored yet. */
  score: number | null;
  size?: number;
}

/** The score inside a ring that fills from 0 to 100. */
export function ScoreBadge({ score, size = 42 }: ScoreBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const strokeWidth = size * 0.09;
  const center = size / 2;
  const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <View
      accessible
      aria-label={
        score === null ? t('activities.scorePending') : t('activities.scoreOf', { score })
      }
      style={[styles.badge, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.track} />
        {score !== null && score > 0 && (
          <Circle
            {...ring}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / MAX_SCORE, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText
        variant="figure"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.45 }}
      >
        {formatNumber(score)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
