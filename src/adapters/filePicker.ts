import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Reads up to `length` bytes from `offset`, so that a large archive never sits in memory. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Empty if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}

function openDeviceFile(uri: string, name: string): PickedFile {
  const file = new File(uri);
  return {
    name,
    byteCount: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.min(length, file.size - offset));
      } finally {
        handle.close();
      }
    },
  };
}

export const deviceFilePicker: FilePicker = {
  async pickFiles() {
    // FIT and TCX have no registered media type, so a type filter would hide them.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name }) => openDeviceFile(uri, name));
  },
};
