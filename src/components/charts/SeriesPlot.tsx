import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';
import { buildSeriesPaths, getPlotY, type ValueAxis } from './chartGeometry';

interface SeriesPlotProps {
  values: number[];
  axis: ValueAxis;
  width: number;
  height: number;
  color: string;
  bandColors?: string[];
}

/** The static layer of `SeriesChart`: grid lines, area and line. */
export const SeriesPlot = memo(function SeriesPlot({
  values,
  axis,
  width,
  height,
  color,
  bandColors,
}: SeriesPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const gradient = `url(#${gradientId})`;
  const { linePath, areaPath } = buildSeriesPaths(values, axis, width, height);
  return (
    <Svg width={width} height={height}>
      <Defs>
        {bandColors ? (
          <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={width}>
            {bandColors.flatMap((stopColor, index) =>
              [index, index + 1].map((edgeIndex) => (
                <Stop
                  key={index + edgeIndex}
                  offset={edgeIndex / bandColors.length}
                  stopColor={stopColor}
                />
              )),
            )}
          </LinearGradient>
        ) : (
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.32} />
            <Stop offset={1} stopColor={color} stopOpacity={0.04} />
          </LinearGradient>
        )}
      </Defs>
      {axis.ticks.map((tick) => {
        const y = getPlotY(axis, tick, height);
        return <Line key={tick} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />;
      })}
      <Path d={areaPath} fill={gradient} fillOpacity={bandColors ? 0.8 : 1} />
      <Path
        d={linePath}
        fill="none"
        stroke={bandColors ? gradient : color}
        strokeWidth={bandColors ? 2.5 : 1.75}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
