import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../stores/networkStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { OFFLINE_BANNER_OFFSET } from './OfflineBanner';
import { PullToRefresh } from './PullToRefresh';
import { useBottomInset } from './useBottomInset';

/** The `contentContainerStyle` of a list in a screen that does not scroll itself. */
export const LIST_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  paddingHorizontal: SPACING.gutter,
  paddingTop: SPACING.sm,
  paddingBottom: SPACING.scrollEnd,
};

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  bottomBar?: ReactNode;
  /** When false, the children fill the screen without padding: for lists and maps. */
  isScrollable?: boolean;
  isRefreshing?: boolean;
  onRefresh?: () => void;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  bottomBar,
  isScrollable = true,
  isRefreshing = false,
  onRefresh,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  // Pinned content pads itself by the bottom inset, which the keyboard may cover.
  const coveredInset = bottomBar || !isScrollable ? bottom : 0;
  // KeyboardAvoidingView measures itself within the navigator, which the banner moves down.
  const bannerOffset = useIsOffline() ? OFFLINE_BANNER_OFFSET : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={bannerOffset - coveredInset}
      style={styles.screen}
    >
      <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, contentStyle]}
            refreshControl={
              onRefresh && <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {bottomBar ? (
          <View style={[styles.bottomBar, { paddingBottom: bottom + SPACING.md }]}>
            {bottomBar}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scrollContent: { ...LIST_CONTENT_STYLE, gap: spacing.lg },
  bottomBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
