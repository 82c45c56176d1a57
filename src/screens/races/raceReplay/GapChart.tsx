import type { DecidingStretch } from '@tornante/core/replay/decidingStretch';
import { useId, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ChartCursor, type CursorValue } from '../../../components/charts/ChartCursor';
import {
  buildSeriesPaths,
  computeValueAxis,
  getPlotY,
} from '../../../components/charts/chartGeometry';
import { SERIES_CHART_PLOT_INSET } from '../../../components/charts/SeriesChart';
import { AppText } from '../../../components/common/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';
import { formatGapSeconds } from './racer';

const HEIGHT = 96;
const LABEL_HEIGHT = 14;
const MIN_SPAN_SEC = 10;

interface GapChartProps {
  /** The reference's lead at each checkpoint. Memoize it. */
  gapsSec: number[];
  lengthM: number;
  stretch: DecidingStretch | null;
  cursorM: CursorValue;
  summary: string;
}

/** The gap against distance: green above the zero line while ahead, red below it while behind. */
export function GapChart({
  gapsSec,
  lengthM,
  stretch,
  cursorM,
  summary,
}: GapChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const series = useMemo(() => ({ startX: 0, endX: lengthM, values: gapsSec }), [gapsSec, lengthM]);
  const axis = useMemo(() => computeValueAxis(gapsSec, { minSpan: MIN_SPAN_SEC }), [gapsSec]);
  const { linePath } = buildSeriesPaths(gapsSec, axis, width, HEIGHT);
  const zeroY = getPlotY(axis, 0, HEIGHT);
  const gradient = `url(#${gradientId})`;
  const getX = (distanceM: number): number => (distanceM / lengthM) * width;
  const isAhead = gapsSec[gapsSec.length - 1] >= 0;

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.valueAxis}>
        {axis.ticks.map((tick) => (
          <AppText
            key={tick}
            color={tick === 0 ? 'textTertiary' : tick > 0 ? 'success' : 'error'}
            maxFontSizeMultiplier={1}
            style={[styles.label, styles.tickLabel, { top: getPlotY(axis, tick, HEIGHT) }]}
          >
            {formatGapSeconds(tick)}
          </AppText>
        ))}
      </View>
      <View style={styles.plotColumn}>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width={width} height={HEIGHT} style={styles.layer}>
            <Defs>
              <LinearGradient
                id={gradientId}
                gradientUnits="userSpaceOnUse"
                x1={0}
                x2={0}
                y1={zeroY - 1}
                y2={zeroY + 1}
              >
                <Stop offset={0} stopColor={colors.success} />
                <Stop offset={1} stopColor={colors.error} />
              </LinearGradient>
            </Defs>
            {stretch && !stretch.isWholeSegment && (
              <Rect
                x={getX(stretch.startM)}
                width={getX(stretch.endM - stretch.startM)}
                height={HEIGHT}
                rx={6}
                fill={colors.map.highlight}
                fillOpacity={0.2}
              />
            )}
            <Line
              x1={0}
              x2={width}
              y1={zeroY}
              y2={zeroY}
              stroke={colors.textTertiary}
              strokeDasharray="3 4"
            />
            <Path d={`${linePath}V${zeroY}H0Z`} fill={gradient} fillOpacity={0.18} />
            <Path
              d={linePath}
              fill="none"
              stroke={gradient}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          </Svg>
          <AppText
            color={isAhead ? 'success' : 'error'}
            style={[styles.label, styles.layer, isAhead ? styles.topCorner : styles.bottomCorner]}
          >
            {t(isAhead ? 'races.analysis.ahead' : 'races.analysis.behind')}
          </AppText>
          <ChartCursor
            x={cursorM}
            color={colors.primary}
            series={series}
            axis={axis}
            width={width}
            height={HEIGHT}
            hasLine
          />
        </View>
        <View style={styles.distanceAxis}>
          {[0, lengthM / 2, lengthM].map((distanceM) => (
            <AppText key={distanceM} color="textTertiary" style={styles.label}>
              {formatDistance(distanceM, distanceM === 0 ? 0 : 1).text}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chart: { flexDirection: 'row' },
  valueAxis: { width: SERIES_CHART_PLOT_INSET, height: HEIGHT },
  label: { fontSize: 10, lineHeight: LABEL_HEIGHT, fontWeight: '600' },
  tickLabel: { position: 'absolute', right: 6, marginTop: -LABEL_HEIGHT / 2 },
  plotColumn: { flex: 1, gap: spacing.xs },
  plot: { height: HEIGHT },
  layer: { position: 'absolute' },
  topCorner: { top: 0, left: spacing.sm },
  bottomCorner: { bottom: 0, left: spacing.sm },
  distanceAxis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
