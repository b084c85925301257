import type { Photo, PhotoStore } from '../../app/src/services/PhotoStore';

export class MemoryPhotoStore implements PhotoStore {
  readonly photos = new Map<string, Photo>();
  readonly deletedSourceUris: string[] = [];

  async savePhoto(scanId: string, photo: Photo) {
    this.photos.set(scanId, photo);
  }

  async deleteSourceCopy({ uri }: Photo) {
    this.deletedSourceUris.push(uri);
  }

  async readPhoto(scanId: string) {
    return this.photos.has(scanId) ? new ArrayBuffer(8) : null;
  }

  async getPhotoUri(scanId: string) {
    return this.photos.get(scanId)?.uri ?? null;
  }

  async deletePhoto(scanId: string) {
    this.photos.delete(scanId);
  }

  async listScanIds() {
    return [...this.photos.keys()];
  }
}
