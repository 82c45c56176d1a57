import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `large` is for tab roots: a left-aligned title and no back button. */
  variant?: 'regular' | 'large';
  /** Replaces the default, which is `navigation.goBack()`. */
  onBack?: () => void;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'regular',
  onBack,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const [trailingWidth, setTrailingWidth] = useState(MIN_TOUCH_SIZE);
  const isLarge = variant === 'large';
  const align = isLarge ? 'left' : 'center';
  const goBack = onBack ?? (() => navigation?.goBack());
  return (
    <View style={[styles.header, isLarge && styles.largeHeader]}>
      {isLarge ? (
        leading
      ) : (
        <View style={[styles.side, styles.leadingSide, { flexBasis: trailingWidth }]}>
          {leading ?? <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />}
        </View>
      )}
      <View style={isLarge ? styles.largeTitles : styles.titles}>
        <AppText
          role="heading"
          variant={isLarge ? 'largeTitle' : 'heading'}
          align={align}
          numberOfLines={1}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textSecondary" align={align} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={!isLarge && [styles.side, styles.trailingSide, { flexBasis: trailingWidth }]}>
        <View
          onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
          style={styles.actions}
        >
          {trailing}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  largeHeader: { minHeight: 64, paddingHorizontal: SPACING.gutter },
  // Both sides grow equally from the same width, which centers the title whenever it fits.
  side: { flexGrow: 1, flexDirection: 'row' },
  leadingSide: { flexShrink: 1, minWidth: MIN_TOUCH_SIZE },
  trailingSide: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1 },
  largeTitles: { flex: 1 },
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
