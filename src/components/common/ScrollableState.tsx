import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { LIST_CONTENT_STYLE } from './Screen';

/** Holds an empty or error state in a screen that does not scroll, as large text can overflow. */
export function ScrollableState({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={LIST_CONTENT_STYLE}>
      {children}
    </ScrollView>
  );
}
