import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getUploadWidth } from '../../domain/receipts/getUploadWidth';
import type { Photo } from '../PhotoStore';

const JPEG_QUALITY = 0.85;

/** Resizes `photo` and re-encodes it as JPEG, which drops its location data. Returns the new file's URI. */
export async function encodePhoto(photo: Photo): Promise<string> {
  const context = ImageManipulator.manipulate(photo.uri);
  const image = await context.resize({ width: getUploadWidth(photo) }).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A batch of ten decoded photos would otherwise stay in native memory until garbage collection.
  image.release();
  context.release();
  return uri;
}
