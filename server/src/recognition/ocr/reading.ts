export interface RecognizedCharacter {
  /** One UTF-16 code unit. */
  text: string;
  confidence: number;
  /** The centre of the character, as a fraction of the line's width. */
  position: number;
}

/** One engine's result for one text box. */
export type Reading = RecognizedCharacter[];

export function getText(reading: Reading): string {
  return reading.map(({ text }) => text).join('');
}
