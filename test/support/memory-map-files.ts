import type { OfflineMapFiles } from '../../apps/mobile/src/adapters/offline-map-files';

export class MemoryMapFiles implements OfflineMapFiles {
  readonly bytesByPath = new Map<string, Uint8Array>();
  readonly readPaths: string[] = [];
  /** The number of writes that succeed before the disk is full. */
  remainingWriteCount = Infinity;

  readonly listDirectories = async () => [
    ...new Set([...this.bytesByPath.keys()].map((path) => path.slice(0, path.indexOf('/')))),
  ];

  readonly deleteDirectory = async (name: string) => {
    for (const path of this.bytesByPath.keys()) if (path.startsWith(`${name}/`)) this.bytesByPath.delete(path);
  };

  readonly hasFile = async (path: string) => this.bytesByPath.has(path);

  readonly readFile = async (path: string) => {
    this.readPaths.push(path);
    const bytes = this.bytesByPath.get(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  };

  readonly writeFile = async (path: string, bytes: Uint8Array) => {
    if (this.remainingWriteCount-- <= 0) throw new Error(`No space left on device: ${path}`);
    this.bytesByPath.set(path, bytes);
  };

  readonly getDirectoryUri = (path: string) => `memory:${path}`;
}
