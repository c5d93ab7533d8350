export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<ArrayBuffer>;
}

/** The system's file browser. */
export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}
