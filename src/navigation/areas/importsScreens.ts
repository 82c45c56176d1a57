import { ImportFilesScreen } from '../../screens/imports/ImportFilesScreen';
import type { ScreenComponents } from '../screenComponents';

export type ImportsParamList = { ImportFiles: undefined };

export const importsScreens: ScreenComponents<ImportsParamList> = {
  ImportFiles: ImportFilesScreen,
};
