import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '../../i18n/errorMessage';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';

interface ListFooterProps {
  /** True while further pages exist. */
  hasMore: boolean;
  /** The failure of the last page request. */
  error?: unknown;
  onRetry?: () => void;
  endLabel?: string;
}

/** The end of a paged list: a spinner, a failed page with its retry, or the end marker. */
export function ListFooter({ hasMore, error, onRetry, endLabel }: ListFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  if (error) {
    return (
      <View style={styles.footer}>
        <AppText variant="detail" color="textSecondary" align="center">
          {getErrorMessage(error)}
        </AppText>
        {onRetry && (
          <Button label={t('common.retry')} variant="text" size="small" onPress={onRetry} />
        )}
      </View>
    );
  }
  if (hasMore) {
    return (
      <View style={styles.footer}>
        <ActivityIndicator aria-label={t('components.loadingMore')} color={colors.primary} />
      </View>
    );
  }
  return (
    <View style={[styles.footer, styles.endMarker]}>
      <View style={styles.hairline} />
      <AppText variant="caption" color="textTertiary">
        {endLabel ?? t('components.endOfList')}
      </AppText>
      <View style={styles.hairline} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  footer: { alignItems: 'center', paddingTop: spacing.xxl },
  endMarker: { flexDirection: 'row', gap: spacing.md },
  hairline: { flex: 1, height: 1, backgroundColor: colors.border },
}));
