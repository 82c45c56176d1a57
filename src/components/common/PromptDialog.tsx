import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { DialogPanel } from './DialogPanel';
import { ModalLayer } from './ModalLayer';
import { TextField } from './TextField';

interface PromptDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** The label of the text field. */
  label: string;
  initialValue?: string;
  maxLength?: number;
  placeholder?: string;
  autoCapitalize?: TextInputProps['autoCapitalize'];
  autoCorrect?: boolean;
  confirmLabel?: string;
  isLoading?: boolean;
  /** Returns the error message for invalid text. Empty text is always refused. */
  validate?: (text: string) => string | undefined;
  /** Receives the trimmed text. The caller closes the dialog once it is saved. */
  onSubmit: (text: string) => void;
  onCancel: () => void;
}

/** Asks for one line of text, such as a new name. */
export function PromptDialog({ isVisible, ...formProps }: PromptDialogProps): ReactElement {
  return (
    // A stray tap on the scrim must not discard typed text.
    <ModalLayer
      isVisible={isVisible}
      isScrimPressable={false}
      onClose={formProps.onCancel}
      position="center"
    >
      <PromptForm {...formProps} />
    </ModalLayer>
  );
}

function PromptForm({
  title,
  message,
  initialValue = '',
  confirmLabel,
  isLoading,
  validate,
  onSubmit,
  onCancel,
  ...fieldProps
}: Omit<PromptDialogProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const trimmedText = text.trim();
  const error = trimmedText === '' ? t('components.requiredField') : validate?.(trimmedText);

  function submitText(): void {
    setIsSubmitted(true);
    if (error === undefined && !isLoading) onSubmit(trimmedText);
  }

  return (
    <DialogPanel
      {...{ title, message, isLoading, onCancel }}
      confirmLabel={confirmLabel ?? t('common.save')}
      onConfirm={submitText}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        hasCounter={fieldProps.maxLength !== undefined}
        error={isSubmitted ? error : undefined}
        {...fieldProps}
      />
    </DialogPanel>
  );
}
