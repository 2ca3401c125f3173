import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from './services';

export const documentFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: file providers disagree on the MIME type of CSV. The server checks contents.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (!asset) return null;
    return { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' };
  },
};
