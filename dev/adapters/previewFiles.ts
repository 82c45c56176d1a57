import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker, PickedFile } from '../../src/adapters/filePicker';
import type { FileSharing } from '../../src/adapters/fileSharing';

function openBrowserFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

export const previewFilePicker: FilePicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).flatMap(({ file }) => (file ? [openBrowserFile(file)] : []));
  },
};

/** A download takes the place of the share sheet. */
export const previewFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
