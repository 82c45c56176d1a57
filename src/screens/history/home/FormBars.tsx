import { roundFitnessDay, type FitnessDay } from '@tornante/core/history/fitness';
import { assessForm } from '@tornante/core/history/trainingAdvice';
import { formatSignedNumber } from '@tornante/core/units/numberFormat';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getPlotY, type ValueAxis } from '../../../components/charts/chartGeometry';
import { getPointX } from '../../../components/charts/IndexedChartFrame';
import { ValueGrid } from '../../../components/charts/ValueGrid';
import { useTheme } from '../../../theme/useTheme';

const HEIGHT = 64;
const TICK_STEP = 10;
const BAR_WIDTH_FRACTION = 0.68;
/** Keeps the labels of the outer ticks clear of the zero label. */
const MIN_SIDE_FRACTION = 1 / 3;

function computeFormAxis(values: number[]): ValueAxis {
  const [above, below] = [Math.max(1, ...values), -Math.min(-1, ...values)];
  const roundExtent = (extent: number, oppositeExtent: number) =>
    Math.ceil(Math.max(extent, oppositeExtent * MIN_SIDE_FRACTION) / TICK_STEP) * TICK_STEP;
  const [top, bottom] = [roundExtent(above, below), -roundExtent(below, above)];
  return { bottom, top, ticks: [bottom, 0, top] };
}

/** Form as a bar per day, above or below zero. Days that called for rest stand out. */
export const FormBars = memo(function FormBars({
  days,
  width,
}: {
  days: FitnessDay[];
  width: number;
}): ReactElement {
  const { colors } = useTheme();
  const formValues = days.map((day) => roundFitnessDay(day).tsb);
  const axis = computeFormAxis(formValues);
  const zeroY = getPlotY(axis, 0, HEIGHT);
  const barWidth = getPointX(1, days.length, width) * BAR_WIDTH_FRACTION;
  const buildPath = (isIncluded: (tsb: number) => boolean) =>
    formValues
      .map((tsb, index) =>
        isIncluded(tsb)
          ? `M${getPointX(index, days.length, width) + barWidth} ${zeroY}V${getPlotY(axis, tsb, HEIGHT)}`
          : '',
      )
      .join('');
  const isRestAdvised = (tsb: number) => assessForm(tsb).advice === 'rest';

  return (
    <View style={{ height: HEIGHT }}>
      <ValueGrid axis={axis} height={HEIGHT} formatValue={formatSignedNumber} />
      <View style={{ marginLeft: -barWidth }}>
        <Svg width={width + 2 * barWidth} height={HEIGHT} strokeWidth={barWidth}>
          <Path d={buildPath((tsb) => tsb >= 0)} stroke={colors.metric.form} />
          <Path
            d={buildPath((tsb) => tsb < 0 && !isRestAdvised(tsb))}
            stroke={colors.metric.form}
            strokeOpacity={0.5}
          />
          <Path d={buildPath(isRestAdvised)} stroke={colors.error} strokeOpacity={0.8} />
        </Svg>
      </View>
    </View>
  );
});
