import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createOcrEngine } from './createOcrEngine';

const CAFE_ROWS = ['Cappuccino 4.50', 'Avocado Toast 9.50', 'Orange Juice 4.00', 'TOTAL $19.80'];

let engine;
beforeAll(async () => {
  engine = await createOcrEngine({ threadCount: 1 });
});
afterAll(() => engine.close());

function loadSample(name) {
  return sharp(readFileSync(join(__dirname, `../../../../dev/samples/receipts/${name}.jpg`)));
}

async function readRowTexts(image) {
  const rows = await engine.readRows(await image.jpeg().toBuffer());
  return rows.map(({ segments }) => segments.map(({ text }) => text).join(' '));
}

it('reads minus signs, quantities and spaces', async () => {
  expect(await readRowTexts(loadSample('english-discounts'))).toEqual(
    expect.arrayContaining(['MAPLE ROW MARKET', '12/18/2026 17:42', 'Coupon -2.00', '3 @ 1.25 3.75']),
  );
});

it('reads accents and the euro sign', async () => {
  expect(await readRowTexts(loadSample('german'))).toEqual(
    expect.arrayContaining(['Bergkäse 3,49 B', 'Brötchen 1,56 B', 'SUMME 10,42 €']),
  );
});

it('reads Cyrillic', async () => {
  expect(await readRowTexts(loadSample('ukrainian'))).toEqual(
    expect.arrayContaining(['ЗЕЛЕНА КОМОРА', 'Хліб житній 32,50 A', 'Знижка -24,80 A', 'СУМА 426,40']),
  );
});

it.each([90, 180, 270, 35])('reads a photo rotated by %i degrees from the top down', async (angle) => {
  const rowTexts = await readRowTexts(loadSample('unreadable-date').rotate(angle));
  expect(rowTexts.filter((text) => CAFE_ROWS.includes(text))).toEqual(CAFE_ROWS);
});

it('reads a dim photo', async () => {
  expect(await readRowTexts(loadSample('unreadable-date').linear(0.15, 5))).toEqual(
    expect.arrayContaining(CAFE_ROWS),
  );
});

it('reads a receipt that fills little of the photo', async () => {
  const image = loadSample('unreadable-date').extend({
    top: 1200,
    bottom: 1200,
    left: 900,
    right: 900,
    background: '#654',
  });
  expect(await readRowTexts(image)).toEqual(expect.arrayContaining(CAFE_ROWS));
});

it('finds no rows in a photo of the table alone', async () => {
  const table = loadSample('english-discounts')
    .extract({ left: 0, top: 0, width: 80, height: 600 })
    .resize(900, 1200);
  expect(await readRowTexts(table)).toEqual([]);
});
