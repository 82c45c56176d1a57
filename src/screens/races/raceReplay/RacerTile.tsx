import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Touchable } from '../../../components/common/Touchable';
import { getTint } from '../../../theme/colorUtils';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { ColoredRacer } from './racer';

/** Five tiles share one row, which leaves their text little room to grow. */
const MAX_NARROW_FONT_SCALE = 1.1;

interface RacerTileProps {
  racer: ColoredRacer;
  name: string;
  /** Null for a racer without rivals. */
  rank: number | null;
  valueText: string;
  accessibilityLabel: string;
  /** Sets the avatar beside the texts instead of above them. */
  isWide: boolean;
  isRival?: boolean;
  /** Absent for the reference, which cannot be its own rival. */
  onPress?: () => void;
}

export function RacerTile({
  racer,
  name,
  rank,
  valueText,
  accessibilityLabel,
  isWide,
  isRival,
  onPress,
}: RacerTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const textProps = {
    numberOfLines: 1,
    ...(!isWide && { align: 'center' as const, maxFontSizeMultiplier: MAX_NARROW_FONT_SCALE }),
  };
  return (
    <Container
      accessible
      aria-label={accessibilityLabel}
      {...(onPress && {
        onPress,
        'aria-selected': isRival,
        accessibilityHint: t('races.race.compareHint'),
      })}
      style={[
        styles.tile,
        isWide && styles.wideTile,
        isRival && { borderColor: racer.color, backgroundColor: getTint(racer.color, 0.14) },
      ]}
    >
      <View>
        <Avatar name={racer.displayName} color={racer.color} size={isWide ? 36 : 28} />
        {rank !== null && (
          <View style={styles.rank}>
            <AppText maxFontSizeMultiplier={1} style={styles.rankText}>
              {rank}
            </AppText>
          </View>
        )}
      </View>
      <View style={isWide ? styles.wideTexts : styles.texts}>
        <AppText variant="caption" color="textSecondary" {...textProps}>
          {name}
        </AppText>
        <AppText
          variant={isWide ? 'figure' : 'figureSmall'}
          color={onPress ? 'text' : 'primaryText'}
          adjustsFontSizeToFit
          {...textProps}
        >
          {valueText}
        </AppText>
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: colors.inset,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  wideTile: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm, paddingStart: 14 },
  texts: { alignSelf: 'stretch' },
  wideTexts: { flex: 1 },
  rank: {
    position: 'absolute',
    top: -3,
    left: -9,
    width: 15,
    height: 15,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  rankText: { fontSize: 10, lineHeight: 15, fontWeight: '800', color: colors.card },
}));
