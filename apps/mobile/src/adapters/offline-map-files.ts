/** The directory of the offline map. Paths are relative to it and separated by slashes. */
export interface OfflineMapFiles {
  /** Returns the names of the top-level directories. */
  listDirectories: () => Promise<string[]>;
  deleteDirectory: (name: string) => Promise<void>;
  hasFile: (path: string) => Promise<boolean>;
  /** Rejects when the file does not exist. */
  readFile: (path: string) => Promise<Uint8Array>;
  /** Creates the parent directories. An interrupted write never leaves a partial file at `path`. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Returns the address under which the map view reads a directory. */
  getDirectoryUri: (path: string) => string;
}
