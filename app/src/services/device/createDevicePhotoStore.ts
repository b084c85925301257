import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from '../PhotoStore';
import { encodePhoto } from './encodePhoto';

export const PHOTO_DIRECTORY_NAME = 'receipts';
const EXTENSION = '.jpg';

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export function createDevicePhotoStore(): PhotoStore {
  // The cache directory is left out of device backups.
  const directory = new Directory(Paths.cache, PHOTO_DIRECTORY_NAME);
  const getFile = (scanId: string) => new File(directory, scanId + EXTENSION);

  return {
    async savePhoto(scanId, photo) {
      directory.create({ idempotent: true });
      await new File(await encodePhoto(photo)).move(getFile(scanId));
    },
    async deleteSourceCopy({ uri }) {
      if (uri.startsWith(Paths.cache.uri)) deleteFile(new File(uri));
    },
    async readPhoto(scanId) {
      const file = getFile(scanId);
      return file.exists ? file.arrayBuffer() : null;
    },
    async getPhotoUri(scanId) {
      const file = getFile(scanId);
      return file.exists ? file.uri : null;
    },
    async deletePhoto(scanId) {
      deleteFile(getFile(scanId));
    },
    async listScanIds() {
      return directory.exists ? directory.list().map(({ name }) => name.replace(EXTENSION, '')) : [];
    },
  };
}
