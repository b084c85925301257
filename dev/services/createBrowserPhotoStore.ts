import { encodePhoto } from '../../app/src/services/device/encodePhoto';
import type { PhotoStore } from '../../app/src/services/PhotoStore';

export const PHOTO_CACHE_NAME = 'receipts';

/** Keeps photos in the browser's Cache Storage, which survives a reload as the phone's cache survives a restart. */
export function createBrowserPhotoStore(): PhotoStore {
  const openCache = () => caches.open(PHOTO_CACHE_NAME);
  const findPhoto = async (scanId: string) => (await openCache()).match(`/${scanId}`);

  return {
    async savePhoto(scanId, photo) {
      const jpeg = await (await fetch(await encodePhoto(photo))).blob();
      await (await openCache()).put(`/${scanId}`, new Response(jpeg));
    },
    async deleteSourceCopy({ uri }) {
      URL.revokeObjectURL(uri);
    },
    async readPhoto(scanId) {
      return (await findPhoto(scanId))?.arrayBuffer() ?? null;
    },
    async getPhotoUri(scanId) {
      const response = await findPhoto(scanId);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async deletePhoto(scanId) {
      await (await openCache()).delete(`/${scanId}`);
    },
    async listScanIds() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
  };
}
