import { formatAccessCode } from '@tornante/core/social/accessCode';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { Resource } from '../../stores/resources/resourceStore';
import { createThemedStyles } from '../../theme/createThemedStyles';

const PANEL_HEIGHT = 120;

interface AccessCodePanelProps {
  code: Resource<string>;
  onRetry: () => void;
  /** The text that the share sheet sends. */
  buildInvitation: (code: string) => string;
}

/** A friend or invite code, with copy and share. */
export function AccessCodePanel({
  code,
  onRetry,
  buildInvitation,
}: AccessCodePanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useAction((text: string) => setStringAsync(text), {
    worksOffline: true,
    successMessage: t('social.code.copied'),
  });
  const share = useAction((message: string) => Share.share({ message }), { worksOffline: true });

  if (code.status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={PANEL_HEIGHT} />
      </Skeleton>
    );
  }
  if (code.status === 'error') {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(code.error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <View style={styles.panel}>
      <AppText
        variant="figureLarge"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        aria-label={[...code.data].join(' ')}
        style={styles.code}
      >
        {formatAccessCode(code.data)}
      </AppText>
      <View style={styles.actions}>
        <Button
          size="small"
          variant="secondary"
          icon="copy-outline"
          label={t('social.code.copy')}
          onPress={() => void copy.run(code.data)}
          style={styles.action}
        />
        <Button
          size="small"
          icon="share-outline"
          label={t('social.code.share')}
          onPress={() => void share.run(buildInvitation(code.data))}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  panel: { gap: spacing.md },
  code: {
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.input,
    fontSize: 28,
    letterSpacing: 3,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
}));
