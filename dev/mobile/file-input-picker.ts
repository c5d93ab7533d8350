import type { DocumentPicker } from '@fleetbook/mobile/src/ports/document-picker';

/** Stands in for the phone's file browser. */
export const fileInputPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, sizeBytes: file.size, readBytes: () => file.arrayBuffer() } : null);
      });
      input.click();
    }),
};
