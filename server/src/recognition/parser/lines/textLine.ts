import type { TextRow } from '../../textRow';

/** Separates the text boxes of a row, so that a column gap differs from a space between words. */
const COLUMN_SEPARATOR = '\t';

/** A row as one string, with the confidence and horizontal extent of each character. */
export interface TextLine {
  text: string;
  confidences: number[];
  lefts: number[];
  rights: number[];
  centerY: number;
  height: number;
}

export interface TextRange {
  start: number;
  end: number;
}

export function toTextLine({ segments, centerY, height }: TextRow): TextLine {
  const line: TextLine = { text: '', confidences: [], lefts: [], rights: [], centerY, height };
  for (const { text, characterConfidences, left, right } of segments) {
    if (line.text !== '') {
      line.text += COLUMN_SEPARATOR;
      line.confidences.push(1);
      line.lefts.push(line.rights.at(-1)!);
      line.rights.push(left);
    }
    line.text += text;
    const characterWidth = (right - left) / text.length;
    for (let index = 0; index < text.length; index++) {
      line.confidences.push(characterConfidences[index] ?? 0);
      line.lefts.push(left + index * characterWidth);
      line.rights.push(left + (index + 1) * characterWidth);
    }
  }
  return line;
}

export function sliceLine(line: TextLine, start: number, end?: number): TextLine {
  return {
    text: line.text.slice(start, end),
    confidences: line.confidences.slice(start, end),
    lefts: line.lefts.slice(start, end),
    rights: line.rights.slice(start, end),
    centerY: line.centerY,
    height: line.height,
  };
}

export function joinLines(first: TextLine, second: TextLine): TextLine {
  return {
    text: first.text + COLUMN_SEPARATOR + second.text,
    confidences: [...first.confidences, 1, ...second.confidences],
    lefts: [...first.lefts, first.rights.at(-1)!, ...second.lefts],
    rights: [...first.rights, second.lefts[0]!, ...second.rights],
    centerY: first.centerY,
    height: first.height,
  };
}

/** Splits `range` at the gaps between text boxes. */
export function listColumns({ text }: TextLine, { start, end }: TextRange): TextRange[] {
  return [...text.slice(start, end).matchAll(/[^\t]+/g)].map((match) => ({
    start: start + match.index,
    end: start + match.index + match[0].length,
  }));
}

function listConfidences(line: TextLine, { start, end }: TextRange, pattern: RegExp): number[] {
  return line.confidences.slice(start, end).filter((_, offset) => pattern.test(line.text[start + offset]!));
}

/** Returns the confidence of the least certain digit in `range`. */
export function getDigitConfidence(line: TextLine, range: TextRange): number {
  return Math.min(1, ...listConfidences(line, range, /\d/));
}

/** Returns the mean confidence of the letters and digits in `range`, or 0 if it has none. */
export function getTextConfidence(line: TextLine, range: TextRange): number {
  const confidences = listConfidences(line, range, /[\p{L}\d]/u);
  return confidences.reduce((sum, confidence) => sum + confidence, 0) / Math.max(1, confidences.length);
}

export function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}
