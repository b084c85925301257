import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { fuseOperators } from './fuseOperators';
import { ASSET_DIRECTORY, loadOnnxRuntime } from './loadPaddleNetwork';

const SAMPLE_PATH = join(__dirname, '../../../../dev/samples/receipts/german.jpg');
const WIDTH = 192;

async function runModel(modelBytes, height) {
  const { InferenceSession, Tensor } = await loadOnnxRuntime();
  const session = await InferenceSession.create(modelBytes, { intraOpNumThreads: 1 });
  const crop = await sharp(SAMPLE_PATH)
    .extract({ left: 140, top: 330, width: WIDTH, height })
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  const pixels = Float32Array.from([...crop, ...crop, ...crop], (brightness) => brightness / 127.5 - 1);
  const outputs = await session.run({ x: new Tensor('float32', pixels, [1, 3, height, WIDTH]) });
  return Object.values(outputs)[0].data;
}

it.each([
  ['ch_PP-OCRv4_det_infer.onnx', 64],
  ['ch_PP-OCRv4_rec_infer.onnx', 48],
  ['ch_ppocr_mobile_v2.0_cls_infer.onnx', 48],
])('keeps the outputs of %s', async (fileName, height) => {
  const modelBytes = await readFile(join(ASSET_DIRECTORY, fileName));
  const expected = await runModel(modelBytes, height);
  const actual = await runModel(fuseOperators(modelBytes), height);
  expect(expected.some((value) => value > 0.1)).toBe(true);
  expect(actual.every((value, index) => Math.abs(value - expected[index]) < 1e-3)).toBe(true);
});
