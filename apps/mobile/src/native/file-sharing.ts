import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '../adapters/file-sharing';

const SHARED_DIRECTORY_NAME = 'shared';

const IOS_TYPE_IDENTIFIERS = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export const fileSharing: FileSharing = {
  deleteSharedFiles,

  async shareFile({ name, mimeType, text }) {
    // On Android the receiving app reads the file after shareAsync resolves, so it is kept until the next share.
    deleteSharedFiles();
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
  },

  async pickFile() {
    // No type filter: Android's storage providers often report a JSON file as application/octet-stream.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    return { sizeBytes: cachedCopy.size, readText: () => cachedCopy.text().finally(() => cachedCopy.delete()) };
  },
};
