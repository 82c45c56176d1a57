import type { StoryProfile } from '@tornante/core/stories/story';
import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { buildSeriesPaths, computeValueAxis } from '../charts/chartGeometry';

/** Keeps a flat ride looking flat. */
const MIN_SPAN = 120;

interface PosterProfileProps {
  profile: StoryProfile;
  width: number;
  height: number;
  color: string;
}

/** The silhouette of the climbing or of the power. Decorative. */
export function PosterProfile({ profile, width, height, color }: PosterProfileProps): ReactElement {
  const gradientId = useId();
  const { top } = computeValueAxis(profile.values, { minSpan: MIN_SPAN, startsAtZero: true });
  // Room below the lowest value lets the fill fade out under it too.
  const axis = { top, bottom: -0.3 * top, ticks: [] };
  const { linePath, areaPath } = buildSeriesPaths(profile.values, axis, width, height);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.45} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={1.5} strokeLinejoin="round" />
    </Svg>
  );
}
