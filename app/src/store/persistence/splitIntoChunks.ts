/** AsyncStorage on Android cannot read a value above 2 MB. A UTF-16 code unit takes at most 3 bytes there. */
export const MAX_CHUNK_LENGTH = 500_000;

/** Splits `text` into chunks of at most `maxLength` code units, never inside a surrogate pair. */
export function splitIntoChunks(text: string, maxLength = MAX_CHUNK_LENGTH): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const lastCodePoint = text.codePointAt(startIndex + maxLength - 1) ?? 0;
    const endIndex = startIndex + maxLength - (lastCodePoint > 0xffff ? 1 : 0);
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
