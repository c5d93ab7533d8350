import type { DocumentPicker, PickedDocument } from '@fleetbook/mobile/src/ports/document-picker';

/** The user picks `document` every time, or cancels when it is null. */
export function createFakeDocumentPicker(document: PickedDocument | null = null): DocumentPicker {
  return { pickDocument: async () => document };
}
