import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileAccess } from '../FileAccess';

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
      // The file stays in the cache, because on Android the receiving app reads it after shareAsync resolves.
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
    async clearCache() {
      for (const entry of Paths.cache.list()) entry.delete();
    },
  };
}
