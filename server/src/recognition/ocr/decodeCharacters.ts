import type { RecognizedCharacter } from './reading';

export interface DecodedCharacter extends RecognizedCharacter {
  /** The highest probability of a space since the previous character. */
  spaceProbability: number;
}

const LATIN_CHARACTER_PATTERN = /^[!-~£¥°×À-ü]$/;
const ASCII_EQUIVALENTS: Record<string, string> = {
  '—': '-',
  '─': '-',
  一: '-',
  '“': '"',
  '”': '"',
  '‘': "'",
  '’': "'",
  '∶': ':',
  '。': '.',
  '、': ',',
  '【': '[',
  '】': ']',
};

/** Returns the classes of each Latin character. Full-width forms count as their ASCII character. */
function groupLatinClasses(alphabet: string[]): [string, number[]][] {
  const classesByCharacter = new Map<string, number[]>();
  alphabet.forEach((symbol, classIndex) => {
    const character = ASCII_EQUIVALENTS[symbol] ?? symbol.normalize('NFKC');
    if (!LATIN_CHARACTER_PATTERN.test(character)) return;
    classesByCharacter.set(character, [...(classesByCharacter.get(character) ?? []), classIndex]);
  });
  return [...classesByCharacter];
}

/**
 * Returns a greedy CTC decoder for `alphabet`, whose first class is the blank and last is the space.
 * It takes the recogniser's output: the probability of each class, for each frame of 8 pixels.
 */
export function createCharacterDecoder(
  alphabet: string[],
): (probabilities: Float32Array) => DecodedCharacter[] {
  const latinClasses = groupLatinClasses(alphabet);

  function findBestCharacter(frame: Float32Array): { text: string; confidence: number } {
    let best = { text: '', confidence: frame[0]! + frame.at(-1)! };
    for (const [text, classIndexes] of latinClasses) {
      let confidence = 0;
      for (const classIndex of classIndexes) confidence += frame[classIndex]!;
      if (confidence > best.confidence) best = { text, confidence };
    }
    return best;
  }

  return (probabilities) => {
    const classCount = alphabet.length;
    const frameCount = probabilities.length / classCount;
    const reading: DecodedCharacter[] = [];
    let previousText = '';
    let spaceProbability = 0;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const frame = probabilities.subarray(frameIndex * classCount, (frameIndex + 1) * classCount);
      const { text, confidence } = findBestCharacter(frame);
      const position = (frameIndex + 0.5) / frameCount;
      const lastCharacter = reading.at(-1);
      if (text === '') {
        spaceProbability = Math.max(spaceProbability, frame.at(-1)!);
      } else if (text === previousText) {
        lastCharacter!.confidence = Math.max(lastCharacter!.confidence, confidence);
        lastCharacter!.position += 0.5 / frameCount;
      } else {
        reading.push({ text, confidence, position, spaceProbability });
        spaceProbability = 0;
      }
      previousText = text;
    }
    return reading;
  };
}
