import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from './AppText';
import { Button } from './Button';

export interface DialogPanelProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** The card of `ConfirmDialog` and `PromptDialog`. */
export function DialogPanel({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: DialogPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="dialog" aria-label={title} style={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
        {children}
        <View style={styles.buttons}>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadows.large,
  },
  content: { gap: spacing.md, padding: spacing.xxl },
  title: { fontSize: 20, lineHeight: 26 },
  // Long labels stack, with the confirming button on top.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
