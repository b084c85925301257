export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** Receipt photos in the app's cache, by scan id. The system may purge one at any time. */
export interface PhotoStore {
  /** Stores `photo` as a resized JPEG without metadata. */
  savePhoto(scanId: string, photo: Photo): Promise<void>;
  /** Deletes the copy that the camera or the picker left in the cache, never an original in the gallery. */
  deleteSourceCopy(photo: Photo): Promise<void>;
  /** Resolves to null when the photo is gone. */
  readPhoto(scanId: string): Promise<ArrayBuffer | null>;
  /** Resolves to null when the photo is gone. */
  getPhotoUri(scanId: string): Promise<string | null>;
  deletePhoto(scanId: string): Promise<void>;
  listScanIds(): Promise<string[]>;
}
