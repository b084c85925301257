import { join } from 'node:path';
import workerpool from 'workerpool';

import type { DecodedCharacter } from './decodeCharacters';
import type { ProbabilityMap } from './extractTextBoxes';
import type { GrayImage } from './grayImage';
import { loadPaddleNetwork } from './loadPaddleNetwork';

/** The three PP-OCRv4 networks. */
export interface PaddleModels {
  /** Both sides of `image` are multiples of 32. */
  detectText(image: GrayImage): Promise<ProbabilityMap>;
  /** `line` is LINE_HEIGHT pixels high. Simultaneous calls run in parallel. */
  recognizeLine(line: GrayImage): Promise<DecodedCharacter[]>;
  /** Returns the probability that `line`, of CLASSIFIER_WIDTH × LINE_HEIGHT pixels, is upside down. */
  classifyOrientation(line: GrayImage): Promise<number>;
  close(): Promise<void>;
}

export const LINE_HEIGHT = 48;
export const CLASSIFIER_WIDTH = 192;

export async function loadPaddleModels(threadCount: number): Promise<PaddleModels> {
  // These come first: a thread's process.env is a copy, so only the main thread can disable the telemetry.
  const detector = await loadPaddleNetwork('ch_PP-OCRv4_det_infer.onnx', threadCount);
  const classifier = await loadPaddleNetwork('ch_ppocr_mobile_v2.0_cls_infer.onnx', 1);
  // A line is too small an input for ONNX Runtime's own threads, so each thread reads whole lines.
  const recognizers = workerpool.pool(join(__dirname, 'lineRecognitionThread.ts'), {
    workerType: 'thread',
    maxWorkers: threadCount,
    workerThreadOpts: { execArgv: ['--require', require.resolve('tsx/cjs')] },
  });
  return {
    detectText: async (image) => ({
      probabilities: await detector(image),
      width: image.width,
      height: image.height,
    }),
    recognizeLine: async (line) => recognizers.exec('recognizeLine', [line]),
    classifyOrientation: async (line) => (await classifier(line))[1]!,
    async close() {
      await recognizers.terminate();
    },
  };
}
