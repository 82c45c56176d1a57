import type { ReactElement } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';

/** A horizontal hairline. `inset` indents its start. */
export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <PaperDivider style={{ marginStart: inset }} />;
}
