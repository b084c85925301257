import { ApiError } from '@tallyroll/common/api/errors';
import { MAX_IMAGE_PIXELS } from '@tallyroll/common/api/scan';
import sharp from 'sharp';

import type { GrayImage } from './grayImage';

const MAX_DECODED_PIXELS = 6_000_000;
const MIN_SIDE_LENGTH = 32;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

function throwUnsupportedImage(): never {
  throw new ApiError('unsupportedImage', 'The file is not a complete JPEG, PNG or WebP image.');
}

/** Reads only the header of `bytes`, and rejects with an ApiError if its format or size is unsupported. */
export async function validateImageHeader(bytes: Uint8Array): Promise<{ width: number; height: number }> {
  if (bytes.length === 0) throwUnsupportedImage();
  const { format, autoOrient } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImage);
  const { width, height } = autoOrient;
  if (!SUPPORTED_FORMATS.includes(format)) throwUnsupportedImage();
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'imageTooLarge',
      `The image has ${width}×${height} pixels; the limit is ${MAX_IMAGE_PIXELS}.`,
    );
  }
  if (Math.min(width, height) < MIN_SIDE_LENGTH) {
    throw new ApiError('noReceiptFound', `The image has ${width}×${height} pixels, too few for a receipt.`);
  }
  return { width, height };
}

/** Decodes `bytes` to at most MAX_DECODED_PIXELS gray pixels, with the EXIF orientation applied. */
export async function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
  const { width, height } = await validateImageHeader(bytes);
  const scale = Math.min(1, Math.sqrt(MAX_DECODED_PIXELS / (width * height)));
  const { data, info } = await sharp(bytes, { failOn: 'truncated' })
    .autoOrient()
    .resize({ width: Math.round(width * scale) })
    .flatten({ background: 'white' })
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnsupportedImage);
  return { pixels: data, width: info.width, height: info.height };
}
