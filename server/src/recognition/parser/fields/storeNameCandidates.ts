import type { ReceiptLine } from '../lines/ReceiptLine';
import { countLetters, getTextConfidence } from '../lines/textLine';
import { hasExactKeyword, hasKeyword } from '../vocabulary/findKeywords';

export interface NameCandidate {
  name: string;
  /** About 4 for a clean first line, and below 0 for an address or a slogan. */
  score: number;
}

const FIRST_LINE_SCORE = 4;
const RANK_PENALTY = 0.8;
const LEGAL_FORM_REWARD = 2.2;
const BUSINESS_WORD_REWARD = 0.8;
const GREETING_REWARD = 2;
const ADDRESS_BELOW_REWARD = 0.7;
const MAX_HEIGHT_REWARD = 1;
/** A line with a larger penalty is noise or data, and does not push the lines below it down in rank. */
const MAX_RANKED_PENALTY = 2;

const REGISTRATION_NUMBER_PATTERN = /\s*(?:[(\[][^()]*\d{4}.*|[-#]\s*\d{2,}\W*|\s\d{5,}.*)$/;
const DECORATION_PATTERN = /^[^\p{L}\d"]+|[^\p{L}\d".)!]+$/gu;
const POSTAL_LINE_PATTERN = /\d{4,}|^\d+[\p{L}]?[,/-]|,\s*\d+\w?$|\d+\/\d+/u;
const WEB_OR_TIME_PATTERN = /www|http|\.com\b|@\w+\.|\d:\d\d/i;

function cleanName(text: string): string {
  const name = text
    .replace(/\s+/g, ' ')
    .replace(REGISTRATION_NUMBER_PATTERN, '')
    .replace(DECORATION_PATTERN, '');
  // Letter-spaced titles: "P E N N Y".
  return name.replace(/(?<!\S)(?:\S ){3,}\S(?!\S)/gu, (letters) => letters.replaceAll(' ', ''));
}

function isAddress({ text, keywords }: ReceiptLine): boolean {
  return (
    hasExactKeyword(keywords, 'address') ||
    (hasKeyword(keywords, 'address') && /\d/.test(text)) ||
    POSTAL_LINE_PATTERN.test(cleanName(text))
  );
}

function isSentence(name: string): boolean {
  const words = name.split(' ');
  const lowerCaseWordCount = words.filter((word) => /^\p{Ll}/u.test(word)).length;
  return (
    words.length > 7 || (words.length > 2 && lowerCaseWordCount >= words.length * 0.6) || /[!?]$/.test(name)
  );
}

function measurePenalty(line: ReceiptLine, name: string): number {
  const confidence = getTextConfidence(line, { start: 0, end: line.text.length });
  const hasLegalForm = hasExactKeyword(line.keywords, 'legalForm');
  const penalties = [
    isAddress(line) && (hasLegalForm || !/\d/.test(line.text) ? 2.1 : 5),
    WEB_OR_TIME_PATTERN.test(line.text) && 5,
    line.kind !== 'other' && !hasKeyword(line.keywords, 'greeting') && 6 * line.strength,
    hasExactKeyword(line.keywords, 'columnHeader', 'date') && !hasLegalForm && 2.1,
    /:/.test(name) && 2.5,
    isSentence(name) && 2.5,
    countLetters(name) < 3 && 3,
    countLetters(name) === 3 && 1,
    /^\p{Ll}/u.test(name) && 1,
    countLetters(name) < name.length / 2 && 2,
    line.amounts[0]?.cost === 0 && 4,
    15 * Math.max(0, 0.95 - confidence),
  ];
  return penalties.reduce((sum: number, penalty) => sum + Number(penalty), 0);
}

/** A line of a legal form or business words alone ends the name that starts above it. */
function isNameEnding(line: ReceiptLine): boolean {
  const endings = line.keywords.filter((keyword) => hasKeyword([keyword], 'legalForm'));
  const endingLetterCount = endings.reduce(
    (sum, { start, end }) => sum + countLetters(line.text.slice(start, end)),
    0,
  );
  const isInsideBrackets = /^[^(]*\)/.test(line.text);
  return (
    endings.length > 0 &&
    (isInsideBrackets ||
      countLetters(cleanName(line.text)) - endingLetterCount < 3 ||
      (endings[0]!.start === 0 &&
        /^[a-z]{7}/.test(endings[0]!.skeleton) &&
        !/^sy|^pe/.test(endings[0]!.skeleton)))
  );
}

/** Scores each header line, and each name that spans two lines, as the name of the store. */
export function listNameCandidates(headerLines: ReceiptLine[], usualHeight: number): NameCandidate[] {
  const candidates: NameCandidate[] = [];
  let rank = 0;
  for (const [position, line] of headerLines.entries()) {
    const greeting = line.keywords.find((keyword) => keyword.kinds.has('greeting'));
    const name = cleanName(line.text.slice(greeting?.end ?? 0));
    if (countLetters(name) < 2) continue;
    const nextLine = headerLines[position + 1];
    const penalty = measurePenalty(line, name);
    const score =
      Math.max(0.5, FIRST_LINE_SCORE - RANK_PENALTY * rank) -
      penalty +
      (hasExactKeyword(line.keywords, 'legalForm') && !isNameEnding(line) ? LEGAL_FORM_REWARD : 0) +
      (hasKeyword(line.keywords, 'business') ? BUSINESS_WORD_REWARD : 0) +
      (greeting ? GREETING_REWARD : 0) +
      (nextLine && (isAddress(nextLine) || /\d{5}/.test(nextLine.text)) ? ADDRESS_BELOW_REWARD : 0) +
      Math.min(MAX_HEIGHT_REWARD, Math.max(-1, 2 * (line.height / usualHeight - 1)));
    if (penalty <= MAX_RANKED_PENALTY || isAddress(line)) rank++;

    const isGeneric =
      line.keywords.some(
        ({ start, end }) => countLetters(line.text.slice(start, end)) === countLetters(name),
      ) && !greeting;
    candidates.push({ name, score: score - (isGeneric ? 3 : 0) });
    if (nextLine && measurePenalty(nextLine, cleanName(nextLine.text)) <= MAX_RANKED_PENALTY) {
      candidates.push({
        name: `${name} ${cleanName(nextLine.text)}`,
        score: score + (isNameEnding(nextLine) ? LEGAL_FORM_REWARD : isGeneric ? -0.5 : -1.6),
      });
    }
  }
  return candidates;
}
