import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../ports/document-picker';

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: Android's providers label CSV files inconsistently, and a filter would hide some of them.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (asset === undefined) return null;

    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.arrayBuffer() };
  },
};
