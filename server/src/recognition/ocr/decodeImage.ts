import { ApiError } from '@tallyroll/common/api/errors';
import { MAX_IMAGE_PIXELS } from '@tallyroll/common/api/scan';
import sharp from 'sharp';

import type { GrayImage } from './grayImage';

const MAX_DECODED_PIXELS = 6_000_000;
const MIN_SIDE_LENGTH = 32;
/** About three metres of till roll. It bounds the detector's input, which is padded to 32 pixels. */
const MAX_ASPECT_RATIO = 40;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

// No photo may outlive its scan or reach the disk. libvips caches operations with their input, and decodes an
// interlaced image of over 100 MB into a temporary file.
sharp.cache(false);
process.env.VIPS_DISC_THRESHOLD = '1g';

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
  if (Math.min(width, height) < Math.max(MIN_SIDE_LENGTH, Math.max(width, height) / MAX_ASPECT_RATIO)) {
    throw new ApiError(
      'noReceiptFound',
      `The image has ${width}×${height} pixels, too narrow for a receipt.`,
    );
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
