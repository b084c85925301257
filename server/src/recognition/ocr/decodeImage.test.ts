import sharp from 'sharp';
import { expect, it } from 'vitest';

import { decodeImage } from './decodeImage';
import { createBlankImage } from '../../../../test/recognition/createFakePool';

it.each(['jpeg', 'png', 'webp'])('decodes %s to one channel', async (format) => {
  const { pixels, width, height } = await decodeImage(
    await createBlankImage(60, 90).toFormat(format).toBuffer(),
  );
  expect([width, height, pixels.length]).toEqual([60, 90, 60 * 90]);
});

it('applies the EXIF orientation', async () => {
  const image = await createBlankImage(90, 60).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await decodeImage(image)).toMatchObject({ width: 60, height: 90 });
});

it('shows transparent pixels as paper', async () => {
  const image = await sharp({ create: { width: 40, height: 40, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  expect(new Set((await decodeImage(image)).pixels)).toEqual(new Set([255]));
});

it('reduces a large photo to 6 megapixels', async () => {
  const image = await createBlankImage(4000, 6000).jpeg().toBuffer();
  expect(await decodeImage(image)).toMatchObject({ width: 2000, height: 3000 });
});

it.each([
  ['an empty file', ''],
  ['text', 'Milk 1.19'],
  ['an SVG drawing', '<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>'],
])('refuses %s', async (_, content) => {
  await expect(decodeImage(Buffer.from(content))).rejects.toMatchObject({ code: 'unsupportedImage' });
});

it('refuses a truncated JPEG', async () => {
  const image = await createBlankImage(800, 800).jpeg().toBuffer();
  await expect(decodeImage(image.subarray(0, image.length / 2))).rejects.toMatchObject({
    code: 'unsupportedImage',
  });
});

it.each([
  [8, 8],
  [40, 4000],
])('finds no receipt in %i×%i pixels', async (width, height) => {
  const image = await createBlankImage(width, height).png().toBuffer();
  await expect(decodeImage(image)).rejects.toMatchObject({ code: 'noReceiptFound' });
});
