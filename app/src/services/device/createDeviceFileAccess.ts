import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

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
  let pickedCopy: File | undefined;

  function deletePickedCopy(): void {
    if (pickedCopy?.exists) pickedCopy.delete();
  }

  return {
    async pickFile() {
      deletePickedCopy();
      // No MIME filter: banks and file providers label CSV files with many different types.
      // iOS always hands over a copy. Android would hand over the user's original, which must not be deleted.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' })).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      pickedCopy = file;
      return {
        name: asset.name,
        byteCount: file.size,
        readBytes: () => file.bytes().finally(deletePickedCopy),
        readText: () => file.text().finally(deletePickedCopy),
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
      deletePickedCopy();
      CACHE_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
    },
  };
}
