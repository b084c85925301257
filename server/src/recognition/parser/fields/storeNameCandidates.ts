import { findCurrencyCandidates } from '@tallyroll/common/currencySymbols';

import { clampValue } from '../../ocr/statistics';
import type { ReceiptLine } from '../lines/ReceiptLine';
import { countLetters, getTextConfidence, listColumns, type TextRange } from '../lines/textLine';
import { hasExactKeyword, hasKeyword, measureKeywordShare } from '../vocabulary/keywordMatch';

export interface NameCandidate {
  name: string;
  /** About 4 for a clean first line, and below 0 for an address or a slogan. */
  score: number;
  /** 0 for clearly read letters; about 1 when some are probably wrong. */
  doubt: number;
  lineIndex: number;
  spansTwoLines?: boolean;
}

/** The horizontal extent of the receipt's items and totals. Text outside it is background. */
export interface PaperExtent {
  left: number;
  right: number;
}

const FIRST_LINE_SCORE = 4;
const LAST_LINE_SCORE = 0.5;
const OUTSIDE_HEADER_SCORE = 0.8;
const RANK_PENALTY = 0.8;
const REWARDS = { legalForm: 2.2, businessWord: 0.8, greeting: 2, addressBelow: 0.7, maxHeight: 1 };
const GENERIC_NAME_PENALTY = 3;
const JOINED_NAME_PENALTY = 1.6;
/** A line with a larger penalty is noise or data, and does not push the lines below it down in rank. */
const MAX_RANKED_PENALTY = 2;
const CLEAR_CONFIDENCE = 0.96;
const DOUBT_WEIGHT = 12;

const REGISTRATION_NUMBER_PATTERN = /\s*(?:[([][^()]*\d{4}.*|[-#]\s*\d{2,}\W*|\s\d{5,}.*)$/;
const BRANCH_PATTERN = /(?<=\p{L}{4}) -+ .*/u;
const DECORATION_PATTERN = /^[^\p{L}\d"«]+|[^\p{L}\d"».)!?]+$/gu;
const LETTER_SPACING_PATTERN = /(?<!\S)(?:\S ){3,}\S(?!\S)/gu;
const QUOTED_NAME_PATTERN = /^ ?(?:\p{L}{2,12} ?)?["«“][^"»”\t]{3,}["»”]?/u;
const POSTAL_LINE_PATTERN =
  /\d{4,}|^\d+\p{L}?[,/-]|,\s*\d+\w?$|\d+\/\d+|\p{Ll},\s?[A-Z]{2}\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/u;
const HOUSE_NUMBER_PATTERN = /\p{L}{3}.* \d{1,3} ?\p{L}?$|^\d{1,4}\s\p{L}{2}/u;
const WEB_OR_TIME_PATTERN = /www|http|\.com\b|@\w+\.|\d:\d\d/i;

/** Returns the line's text without the specks and background text at its ends. */
function findNameRange(line: ReceiptLine, paper: PaperExtent): TextRange {
  const columns = listColumns(line, { start: 0, end: line.text.length }).filter(({ start, end }) => {
    const center = (line.lefts[start]! + line.rights[end - 1]!) / 2;
    return (
      center > paper.left &&
      center < paper.right &&
      /[\p{L}\d]\P{L}*[\p{L}\d]/u.test(line.text.slice(start, end))
    );
  });
  const greeting = line.keywords.find((keyword) => keyword.kinds.has('greeting'));
  return { start: greeting?.end ?? columns[0]?.start ?? 0, end: columns.at(-1)?.end ?? 0 };
}

function cleanName(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(REGISTRATION_NUMBER_PATTERN, '')
    .replace(BRANCH_PATTERN, '')
    .replace(DECORATION_PATTERN, '')
    .replace(/^000(?=\s?["«\p{Script=Cyrillic}])/u, 'ООО')
    .replace(LETTER_SPACING_PATTERN, (letters) => letters.replaceAll(' ', ''));
}

function isAddress({ text, keywords }: ReceiptLine, nextLine?: ReceiptLine): boolean {
  const isAbovePostcode =
    HOUSE_NUMBER_PATTERN.test(text) && /(?:^|\t)\d{4,6}\s?\p{L}|\p{L}\s\d{5}$/u.test(nextLine?.text ?? '');
  const hasAddressWord =
    hasExactKeyword(keywords, 'address') || (hasKeyword(keywords, 'address') && /\d/.test(text));
  return (
    isAbovePostcode ||
    /, \p{L}{2,}\s\d{5}/u.test(text) ||
    hasAddressWord ||
    POSTAL_LINE_PATTERN.test(cleanName(text))
  );
}

function isSentence(name: string): boolean {
  const words = name.split(' ');
  const lowerCaseWords = words.filter((word) => /^\p{Ll}/u.test(word));
  // Names have lower-case particles, but rarely longer lower-case words beside them.
  const isProse =
    words.length > 2 && lowerCaseWords.length > 1 && lowerCaseWords.some((word) => word.length > 3);
  return words.length > 7 || isProse || /[!?]$/.test(name);
}

/** Finds a legal form or kind of business followed by a name in quotes, as Cyrillic receipts print it. */
function findQuotedName({ text, keywords }: ReceiptLine): TextRange | undefined {
  for (const { start, end } of keywords.filter((keyword) => hasKeyword([keyword], 'legalForm', 'business'))) {
    const match = QUOTED_NAME_PATTERN.exec(text.slice(end));
    if (match) return { start, end: end + match[0].length };
  }
  return undefined;
}

/** Sums the signs that a line is no name. */
function measurePenalty(line: ReceiptLine, range: TextRange, nextLine?: ReceiptLine): number {
  const name = cleanName(line.text.slice(range.start, range.end));
  const hasLegalForm = hasExactKeyword(line.keywords, 'legalForm');
  const penalties = [
    isAddress(line, nextLine) && (hasLegalForm || !/\d/.test(line.text) ? 2.1 : 5),
    WEB_OR_TIME_PATTERN.test(line.text) && 5,
    line.kind !== 'other' && !hasKeyword(line.keywords, 'greeting') && 6 * line.strength ** 2,
    measureKeywordShare(line, 'columnHeader', 'date', 'department') > 0.4 && 2.1,
    hasExactKeyword(line.keywords, 'metadata', 'payment') &&
      !hasKeyword(line.keywords, 'greeting', 'business', 'legalForm') &&
      2.1,
    findCurrencyCandidates(name).length > 0 && 3,
    /:\s*\S/.test(line.text.slice(range.start, range.end)) && 2.5,
    isSentence(name) && !hasLegalForm && 2.5,
    countLetters(name) < 3 && 3,
    countLetters(name) === 3 && 1,
    /^\p{Ll}/u.test(name) && !hasLegalForm && 0.7,
    countLetters(name) < name.length / 2 && 2,
    line.amounts[0]?.cost === 0 && 4,
  ];
  return penalties.reduce((sum: number, penalty) => sum + Number(penalty), 0);
}

/** "SDN BHD" or "Bistro & Cafe" alone says what a store is, not which. */
function isGeneric(line: ReceiptLine): boolean {
  return measureKeywordShare(line, 'legalForm', 'business', 'department') > 0.85;
}

/** A legal form alone, or one beside an unpaired bracket, continues the name that starts above it. */
function isNameEnding(line: ReceiptLine): boolean {
  const share = measureKeywordShare(line, 'legalForm');
  return share > 0.7 || (share > 0 && /^[^(]*\)|\([^)\d]*$/.test(line.text));
}

function scoreWords(line: ReceiptLine): number {
  return (
    (findQuotedName(line) || (hasExactKeyword(line.keywords, 'legalForm') && !isNameEnding(line))
      ? REWARDS.legalForm
      : 0) +
    (hasExactKeyword(line.keywords, 'business') ? REWARDS.businessWord : 0) +
    (hasKeyword(line.keywords, 'greeting') ? REWARDS.greeting : 0)
  );
}

function readName(
  line: ReceiptLine,
  paper: PaperExtent,
  nextLine?: ReceiptLine,
): { name: string; penalty: number; doubt: number } {
  const quotedRange = findQuotedName(line);
  const range = quotedRange ?? findNameRange(line, paper);
  const doubt = DOUBT_WEIGHT * Math.max(0, CLEAR_CONFIDENCE - getTextConfidence(line, range));
  const penalty = doubt + (quotedRange ? 0 : measurePenalty(line, range, nextLine));
  return { name: cleanName(line.text.slice(range.start, range.end)), penalty, doubt };
}

/** Scores each header line, and each name that spans two lines, as the name of the store. */
export function listHeaderNames(
  headerLines: ReceiptLine[],
  paper: PaperExtent,
  usualHeight: number,
): NameCandidate[] {
  const entries = headerLines
    .map((line, position) => ({ line, ...readName(line, paper, headerLines[position + 1]) }))
    .filter(({ name }) => countLetters(name) > 1);
  const candidates: NameCandidate[] = [];
  let rank = 0;
  for (const [position, { line, name, penalty, doubt }] of entries.entries()) {
    const next = entries[position + 1];
    const isAboveDetails =
      next !== undefined &&
      (isGeneric(next.line) ||
        isAddress(next.line, entries[position + 2]?.line) ||
        /\d{5}/.test(next.line.text));
    const score =
      Math.max(LAST_LINE_SCORE, FIRST_LINE_SCORE - RANK_PENALTY * rank) -
      penalty +
      scoreWords(line) +
      (isAboveDetails ? REWARDS.addressBelow : 0) +
      clampValue(2 * (line.height / usualHeight - 1), -REWARDS.maxHeight, REWARDS.maxHeight);
    if ((penalty <= MAX_RANKED_PENALTY && !isGeneric(line)) || isAddress(line)) rank++;

    candidates.push({
      doubt,
      lineIndex: line.index,
      name,
      score: score - (isGeneric(line) ? GENERIC_NAME_PENALTY : 0),
    });
    // The brand can follow the company's quoted name.
    if (findQuotedName(line))
      candidates.push({
        doubt,
        lineIndex: line.index,
        name: cleanName(line.text.slice(findQuotedName(line)!.end)),
        score: score - GENERIC_NAME_PENALTY,
      });
    if (next && next.penalty <= MAX_RANKED_PENALTY) {
      candidates.push({
        doubt,
        lineIndex: line.index,
        name: `${name} ${next.name}`,
        spansTwoLines: true,
        score: score + (isNameEnding(next.line) ? REWARDS.legalForm : -JOINED_NAME_PENALTY),
      });
    }
  }
  return candidates;
}

/** Some receipts name the company, or greet in its name, only below the total. */
export function listFooterNames(footerLines: ReceiptLine[], paper: PaperExtent): NameCandidate[] {
  return footerLines
    .filter((line) => scoreWords(line) > 0 && !isGeneric(line))
    .map((line) => {
      const { name, penalty, doubt } = readName(line, paper);
      return { name, doubt, lineIndex: line.index, score: OUTSIDE_HEADER_SCORE + scoreWords(line) - penalty };
    });
}
