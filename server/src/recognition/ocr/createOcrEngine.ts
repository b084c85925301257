import type { TextRow } from '../textRow';
import { cropImage } from './cropImage';
import { createCharacterDecoder } from './decodeCharacters';
import { decodeImage } from './decodeImage';
import { groupRows } from './groupRows';
import { locateText } from './locateText';
import { mergeCyrillic } from './mergeReadings';
import { LINE_HEIGHT, loadPaddleModels } from './paddleModels';
import { getText } from './reading';
import { createTesseractReader } from './tesseractReader';
import { T } from './tuning';

export async function createOcrEngine() {
  const models = await loadPaddleModels(T('TH', 1));
  const decode = createCharacterDecoder(models.alphabet);
  const ukr = await createTesseractReader('ukr');
  return {
    async readRows(bytes: Uint8Array): Promise<TextRow[]> {
      const image = await decodeImage(bytes);
      const { boxes, pageAngle } = await locateText(models, image);
      const out = [];
      for (const box of boxes) {
        const crop = cropImage(
          image,
          box,
          Math.max(16, Math.round(((box.width / box.height) * LINE_HEIGHT) / 8) * 8),
          LINE_HEIGHT,
        );
        out.push({ box, crop, reading: decode(await models.recognizeLine(crop)) });
      }
      const letters = out.flatMap((o) => o.reading).filter((c) => /\p{L}/u.test(c.text));
      const share = letters.filter((c) => c.confidence < 0.8).length / letters.length;
      if (share > 0.18)
        for (const o of out)
          if (/\p{L}/u.test(getText(o.reading)))
            o.reading = mergeCyrillic(o.reading, await ukr.readLine(o.crop));
      return groupRows(
        out.filter((o) => o.reading.length),
        pageAngle,
      );
    },
    close: () => ukr.close(),
  };
}
