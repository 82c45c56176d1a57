import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

interface SilhouetteProps {
  color: string;
  /** The figure faces right, and stands on the origin. */
  transform?: string;
}

const ROUND_STROKES = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function CyclistSilhouette({ color, transform }: SilhouetteProps): ReactElement {
  const frame =
    'M-26 -17L-5 -14L-12 -39ZM-5 -14L19 -37M-14 -48L-12 -39L17 -42M26 -17L17 -44L25 -45C30 -45 30 -38 24 -38';
  const torso = 'M-13 -54Q-5 -65 10 -66';
  const thighs = 'M-4 -33L-13 -53L5 -42';
  const limbs = 'M6 -42L-1 -22L5 -20M-3 -32L-15 -13L-10 -8M19 -70L11 -67L16 -54L27 -48';
  const helmet = 'M12 -75C16 -82 27 -81 28 -72Z';
  return (
    <G transform={transform}>
      <G stroke={color} {...ROUND_STROKES}>
        <Circle cx={-26} cy={-17} r={15.6} strokeWidth={2.8} />
        <Circle cx={26} cy={-17} r={15.6} strokeWidth={2.8} />
        <Path d={frame} strokeWidth={2.2} />
        <Path d={torso} strokeWidth={10.5} />
        <Path d={thighs} strokeWidth={7.5} />
        <Path d={limbs} strokeWidth={4.4} />
      </G>
      <Circle cx={21} cy={-71.5} r={5.2} fill={color} />
      <Path d={helmet} fill={color} />
    </G>
  );
}

const FOOT_POSES = {
  run: {
    torso: 'M0 -38L9 -56',
    thighs: 'M-9 -20L0 -37L17 -31',
    limbs:
      'M18 -31L12 -12L18 -10M-9 -19L-25 -8L-22 -2M26 -53L17 -46L9 -58L-5 -55L-10 -45M9 -57L14 -65',
    head: { cx: 15.5, cy: -66.5 },
  },
  walk: {
    torso: 'M0 -41L2 -60',
    thighs: 'M-5 -21L0 -40L9 -22',
    limbs: 'M10 -21L14 -2L20 -4M-5 -20L-16 -5L-11 -2M18 -44L9 -49L2 -62L-8 -51L-11 -40M2 -61L4 -70',
    head: { cx: 4.5, cy: -72 },
  },
};

export function FootSilhouette({
  sport,
  color,
  transform,
}: SilhouetteProps & { sport: keyof typeof FOOT_POSES }): ReactElement {
  const { torso, thighs, limbs, head } = FOOT_POSES[sport];
  return (
    <G transform={transform}>
      <G stroke={color} {...ROUND_STROKES}>
        <Path d={torso} strokeWidth={10} />
        <Path d={thighs} strokeWidth={7} />
        <Path d={limbs} strokeWidth={4.6} />
      </G>
      <Circle {...head} r={5.4} fill={color} />
    </G>
  );
}
