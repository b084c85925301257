import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

import { getSampleReceiptPath } from './scanning';

export const CAMERA_FEED_PATH = join(__dirname, '../../../.cache/camera.mjpeg');

/** Writes the one-frame video that Chromium plays as its camera. */
export default async function createCameraFeed(): Promise<void> {
  mkdirSync(dirname(CAMERA_FEED_PATH), { recursive: true });
  // The browser preview mirrors the camera, so the frame is mirrored too.
  await sharp(getSampleReceiptPath())
    .flop()
    .resize(720, 960, { fit: 'contain', background: '#4B5043' })
    .jpeg()
    .toFile(CAMERA_FEED_PATH);
}
