import { useId, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ARTWORK_COLORS } from '../../theme/artworkColors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { CyclistSilhouette, FootSilhouette } from './AthleteSilhouettes';

const WIDTH = 390;
const HEIGHT = 280;
/** The lower part of the drawing, which text must not cover. */
const LANDSCAPE_HEIGHT = 176;

const FAR_RIDGE =
  'M0 232L18 222L52 244L100 246L146 228L184 176L202 184L240 116L262 140L322 84L390 150V280H0Z';
const NEAR_RIDGE = 'M0 256L60 260L128 250L176 224L214 176L260 190V280H0Z';
const MOUNTAIN =
  'M150 280L192 228L220 198L236 162L254 146L280 106L296 120L314 124L336 108L350 82L372 56L390 82V280Z';
const SUNLIT_FACES =
  'M280 106L254 146L236 162L220 198L192 228L150 280H232L256 222L252 188L274 150ZM372 56L350 82L336 108L314 124L344 120L364 94Z';
const ROAD =
  'M196 258L356 220C378 215 377 203 356 201L262 195C244 194 244 183 260 180L352 166C368 163 367 154 352 153L294 149C281 148 281 141 292 139L324 134C334 132 332 127 315 123';
const GROUND = 'M0 276L390 224V280H0Z';

interface PassPosterProps {
  /** The color of the slope in the foreground. */
  groundColor: string;
  /** Laid out in the sky, which grows to fit it. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A runner and a cyclist below the hairpins of a mountain pass. */
export function PassPoster({ groundColor, children, style }: PassPosterProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [skyId, mountainId] = [useId(), useId()];
  return (
    <View style={[styles.poster, style]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.primary} />
              <Stop offset="0.8" stopColor={ARTWORK_COLORS.horizon} />
            </LinearGradient>
            <LinearGradient id={mountainId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={ARTWORK_COLORS.mountainTop} />
              <Stop offset="1" stopColor={ARTWORK_COLORS.mountainBase} />
            </LinearGradient>
          </Defs>
          <Rect width={WIDTH} height={HEIGHT} fill={`url(#${skyId})`} />
          <Circle cx={100} cy={208} r={100} fill={ARTWORK_COLORS.sun} opacity={0.16} />
          <Circle cx={100} cy={208} r={78} fill={ARTWORK_COLORS.sun} />
          <Path d={FAR_RIDGE} fill={ARTWORK_COLORS.farRidge} />
          <Path d={NEAR_RIDGE} fill={ARTWORK_COLORS.nearRidge} />
          <Path d={MOUNTAIN} fill={`url(#${mountainId})`} />
          <Path d={SUNLIT_FACES} fill={colors.primary} opacity={0.22} />
          <Path d={ROAD} fill="none" stroke={ARTWORK_COLORS.sun} strokeWidth={4} />
          <Circle cx={314} cy={121} r={5.5} fill={ARTWORK_COLORS.sun} />
          <FootSilhouette
            sport="run"
            color={colors.onPrimary}
            transform="translate(48 269.6) rotate(-7.6) scale(1.08)"
          />
          <CyclistSilhouette
            color={colors.onPrimary}
            transform="translate(132 258.4) rotate(-7.6) scale(1.08)"
          />
          <Path d={GROUND} fill={groundColor} />
        </Svg>
      </View>
      {children}
      <View style={styles.landscape} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  poster: { overflow: 'hidden', backgroundColor: colors.primary },
  // The overlap keeps the background from showing at a rounded pixel edge.
  drawing: { position: 'absolute', left: -1, right: -1, bottom: -1, aspectRatio: WIDTH / HEIGHT },
  landscape: { width: '100%', aspectRatio: WIDTH / LANDSCAPE_HEIGHT },
}));
