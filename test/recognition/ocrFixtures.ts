/** Returns a reading of evenly spaced characters. `confidenceByCharacter` overrides `confidence`. */
export function createReading(text, confidence = 0.99, confidenceByCharacter = {}) {
  return text.split('').map((character, index) => ({
    text: character,
    confidence: character === '\ufffd' ? 0 : (confidenceByCharacter[character] ?? confidence),
    position: (index + 0.5) / text.length,
  }));
}

/** Returns a white image with black `rectangles`, each `[left, top, width, height]`. */
export function drawRectangles(width, height, rectangles) {
  const pixels = new Uint8Array(width * height).fill(255);
  for (const [left, top, rectangleWidth, rectangleHeight] of rectangles) {
    for (let y = top; y < top + rectangleHeight; y++)
      pixels.fill(0, y * width + left, y * width + left + rectangleWidth);
  }
  return { pixels, width, height };
}
