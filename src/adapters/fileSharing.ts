import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { EXPORT_DIRECTORY_NAME } from './temporaryFiles';

export interface SharedFile {
  /** A safe file name, without a directory. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSharing {
  shareFile(file: SharedFile): Promise<void>;
}

export const deviceFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
