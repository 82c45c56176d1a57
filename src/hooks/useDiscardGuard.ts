import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

export interface DiscardGuard {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Holds back leaving the screen while `hasChanges`. Spread the result into a `ConfirmDialog`. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setHeldAction(data.action));
  return {
    isVisible: heldAction !== null,
    onConfirm() {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    onCancel: () => setHeldAction(null),
  };
}
