// The entry of a thread that runs PP-OCR's recogniser.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import workerpool from 'workerpool';

import { createCharacterDecoder } from './decodeCharacters';
import type { GrayImage } from './grayImage';
import { ASSET_DIRECTORY, loadPaddleNetwork } from './loadPaddleNetwork';

async function startThread(): Promise<void> {
  const runNetwork = await loadPaddleNetwork('ch_PP-OCRv4_rec_infer.onnx', 1);
  const dictionary = await readFile(join(ASSET_DIRECTORY, 'ppocr_keys_v1.txt'), 'utf8');
  // PaddleOCR puts the CTC blank before the dictionary and the space after it.
  const decodeCharacters = createCharacterDecoder(['', ...dictionary.split('\n').filter(Boolean), ' ']);
  workerpool.worker({ recognizeLine: async (line: GrayImage) => decodeCharacters(await runNetwork(line)) });
}

void startThread();
