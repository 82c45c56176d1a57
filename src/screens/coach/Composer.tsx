import { MAX_QUESTION_LENGTH } from '@tornante/core/coach/coachMessage';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { useIsOffline } from '../../stores/networkStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { QuestionForm } from './useQuestionForm';

const COUNTER_MIN_LENGTH = 0.8 * MAX_QUESTION_LENGTH;

export function Composer({
  form,
  isThreadReady,
}: {
  form: QuestionForm;
  isThreadReady: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const isOffline = useIsOffline();
  const { draft } = form;
  const isSendable = draft.trim() !== '' && draft.length <= MAX_QUESTION_LENGTH;
  return (
    <>
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('coach.composer.label')}
          placeholder={t(
            isOffline ? 'coach.composer.offlinePlaceholder' : 'coach.composer.placeholder',
          )}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.primary}
          keyboardAppearance={colorScheme}
          value={draft}
          onChangeText={form.setDraft}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('coach.composer.send')}
          isDisabled={!isSendable || !isThreadReady || isOffline || form.isSending}
          onPress={form.sendDraft}
        />
      </View>
      {draft.length >= COUNTER_MIN_LENGTH && (
        <AppText variant="caption" color={isSendable ? 'textSecondary' : 'error'} align="right">
          {draft.length}/{MAX_QUESTION_LENGTH}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2 + spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    color: colors.text,
    fontSize: 16,
  },
}));
