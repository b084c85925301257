import { getDocumentAsync } from 'expo-document-picker';

import { PHOTO_CACHE_NAME } from './createBrowserPhotoStore';
import type { FileAccess } from '../../app/src/services/FileAccess';

/** Reads files through the browser's file input, and shares a file as a download. */
export function createBrowserFileAccess(): FileAccess {
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        readText: () => file.text(),
      };
    },
    async shareFile({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
    },
    async clearCache() {
      await caches.delete(PHOTO_CACHE_NAME);
    },
  };
}
