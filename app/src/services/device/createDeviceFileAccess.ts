import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileAccess } from '../FileAccess';
import { PHOTO_DIRECTORY_NAME } from './createDevicePhotoStore';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Ours, then those that the Expo modules create. The rest of the cache is the system's and holds no user data. */
const CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  PHOTO_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export function createDeviceFileAccess(): FileAccess {
  return {
    async pickFile() {
      // No MIME filter: banks and file providers label CSV files with many different types.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      const cachedCopy = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: cachedCopy.size,
        async readBytes() {
          const bytes = await cachedCopy.bytes();
          cachedCopy.delete();
          return bytes;
        },
      };
    },
    async shareFile({ name, mimeType, text }) {
      // The file stays until the next export, because on Android the receiving app reads it after shareAsync resolves.
      deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
      file.create({ intermediates: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
    async clearCache() {
      CACHE_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
    },
  };
}
