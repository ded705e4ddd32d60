import { Directory, File, Paths } from 'expo-file-system';
import type { OfflineMapFiles } from '../adapters/offline-map-files';

// The system may delete single files from the cache directory, which would leave holes in a complete download.
const rootDirectory = new Directory(Paths.document, 'offline-map');

/** Turns the result or the exception of a synchronous file operation into a promise. */
function runOperation<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const offlineMapFiles: OfflineMapFiles = {
  listDirectories: () => runOperation(() => (rootDirectory.exists ? rootDirectory.list().map(({ name }) => name) : [])),
  deleteDirectory: (name) => runOperation(() => new Directory(rootDirectory, name).delete()),
  hasFile: (path) => runOperation(() => new File(rootDirectory, path).exists),
  readFile: (path) => new File(rootDirectory, path).bytes(),
  writeFile: (path, bytes) =>
    runOperation(() => {
      const temporaryFile = new File(rootDirectory, `${path}.partial`);
      temporaryFile.create({ intermediates: true, overwrite: true });
      temporaryFile.write(bytes);
      temporaryFile.moveSync(new File(rootDirectory, path), { overwrite: true });
    }),
  // react-native-maps appends the separator itself.
  getDirectoryUri: (path) => new Directory(rootDirectory, path).uri.replace(/\/$/, ''),
};
