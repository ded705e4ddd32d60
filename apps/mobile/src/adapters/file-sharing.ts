export interface SharedFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. Call it once. */
  readText: () => Promise<string>;
}

export interface FileSharing {
  /** Opens the share sheet. Neither platform reports whether the user saved the file. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the temporary copies that `shareFile` wrote. */
  deleteSharedFiles: () => void;
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
