interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mimeType: string;
}

/** The system share sheet. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  /** Downloads the file, then shares it. Rejects when the download fails or its status is not 2xx. */
  shareRemoteFile: (file: RemoteFile) => Promise<void>;
}
