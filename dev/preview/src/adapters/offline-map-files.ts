import { delMany, get, keys, set } from 'idb-keyval';
import type { OfflineMapFiles } from '../../../../apps/mobile/src/adapters/offline-map-files';

const KEY_PREFIX = 'offline-map/';

async function listKeys(prefix: string): Promise<string[]> {
  return (await keys<string>()).filter((key) => key.startsWith(prefix));
}

/** One IndexedDB entry per file. A directory's URI is the prefix of its files' keys. */
export const offlineMapFiles: OfflineMapFiles = {
  async listDirectories() {
    const paths = (await listKeys(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
    return [...new Set(paths.map((path) => path.slice(0, path.indexOf('/'))))];
  },
  deleteDirectory: async (name) => delMany(await listKeys(`${KEY_PREFIX}${name}/`)),
  hasFile: async (path) => (await get(KEY_PREFIX + path)) !== undefined,
  async readFile(path) {
    const bytes = await get<Uint8Array>(KEY_PREFIX + path);
    if (!bytes) throw new Error(`The offline map has no file "${path}"`);
    return bytes;
  },
  writeFile: (path, bytes) => set(KEY_PREFIX + path, bytes),
  getDirectoryUri: (path) => KEY_PREFIX + path,
};
