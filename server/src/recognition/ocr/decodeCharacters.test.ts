import { expect, it } from 'vitest';

import { createCharacterDecoder } from './decodeCharacters';
import { getText } from './reading';

const ALPHABET = ['', '0', '1', '(', '（', '口', '一', ' '];
const BLANK = { '': 1 };

function decodeFrames(frames) {
  const probabilities = Float32Array.from(
    frames.flatMap((frame) => ALPHABET.map((text) => frame[text] ?? 0)),
  );
  return createCharacterDecoder(ALPHABET)(probabilities);
}

it('repeats a character only after a blank frame', () => {
  expect(getText(decodeFrames([{ 1: 1 }, { 1: 1 }, { 0: 1 }, BLANK, { 0: 1 }]))).toBe('100');
});

it('prefers a Latin character to a likelier Chinese one', () => {
  expect(decodeFrames([{ 口: 0.7, 0: 0.3 }])).toMatchObject([{ text: '0', confidence: expect.closeTo(0.3) }]);
});

it('adds the probability of a full-width form to its ASCII character', () => {
  expect(decodeFrames([{ '(': 0.3, '（': 0.3, '': 0.4 }])).toMatchObject([
    { text: '(', confidence: expect.closeTo(0.6) },
  ]);
});

it('reads the Chinese numeral one as a minus', () => {
  expect(getText(decodeFrames([{ 一: 1 }, { 1: 1 }]))).toBe('-1');
});

it('reports the probability of a space before a character', () => {
  expect(decodeFrames([{ 1: 1 }, { '': 0.9, ' ': 0.1 }, { 0: 1 }])[1].spaceProbability).toBeCloseTo(0.1);
});
