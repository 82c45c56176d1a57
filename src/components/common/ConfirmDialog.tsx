import type { ReactElement } from 'react';

import { DialogPanel, type DialogPanelProps } from './DialogPanel';
import { ModalLayer } from './ModalLayer';

interface ConfirmDialogProps extends DialogPanelProps {
  isVisible: boolean;
}

export function ConfirmDialog({ isVisible, ...panelProps }: ConfirmDialogProps): ReactElement {
  return (
    <ModalLayer
      isVisible={isVisible}
      isScrimPressable={!panelProps.isLoading}
      onClose={panelProps.onCancel}
      position="center"
    >
      <DialogPanel {...panelProps} />
    </ModalLayer>
  );
}
