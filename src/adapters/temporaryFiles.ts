import { Directory, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies the files that the user picks. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** The copies that picking and sharing files leave on the device. They hold tracks. */
export interface TemporaryFiles {
  deleteAll(): Promise<void>;
}

export const deviceTemporaryFiles: TemporaryFiles = {
  async deleteAll() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
