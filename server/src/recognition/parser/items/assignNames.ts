import type { DraftItem } from './DraftItem';
import type { ReceiptLine } from '../lines/ReceiptLine';
import { hasGapAbove, measureIndent } from '../lines/spacing';
import { countLetters } from '../lines/textLine';
import type { Step } from '../solver/Reading';
import { hasExactKeyword, hasKeyword, measureKeywordShare } from '../vocabulary/keywordMatch';

/** The lines without an amount that touch an item, nearest first. */
interface Surroundings {
  item: DraftItem;
  above: ReceiptLine[];
  below: ReceiptLine[];
}

const MAX_NAME_LINE_COUNT = 3;
const MAX_SCANNED_LINE_COUNT = 6;
/** Names narrower than this never wrap. */
const MIN_WRAP_WIDTH = 16;
const WRAP_TOLERANCE = 0.9;
/** Modifiers are indented and headings are outdented by more than this, in characters. */
const MAX_CONTINUATION_INDENT = 2.5;
const MAX_CONTINUATION_OUTDENT = 1.2;
const MIN_COLUMN_FILL = 0.68;
const MAX_REMAINDER_LENGTH = 5;
const HEADING_PATTERN = /:\s*$|^\s*(?:[>*=-]\s?){2}/;
const RECEIPT_DATA_PATTERN = /\d[./-]\d\d[./-]\d\d|\b[012]?\d:[0-5]\d\b|#.*#|www\./;

/** Column headers and the receipt's own data end the search for a name. */
function isBoundary(line: ReceiptLine, isAboveFirstItem: boolean): boolean {
  const isColumnHeader =
    line.keywords.length > 1 &&
    measureKeywordShare(line, 'columnHeader', 'total', 'tax', 'netPrice', 'discount') > 0.5 &&
    (hasKeyword(line.keywords, 'columnHeader') || line.text.split('\t').length > 2);
  const isAddress =
    isAboveFirstItem &&
    hasExactKeyword(line.keywords, 'address') &&
    (line.text.includes(',') || measureKeywordShare(line, 'address') > 0.15);
  const isField = hasExactKeyword(line.keywords, 'metadata') && line.text.includes(':');
  const isMetadata =
    (isField || measureKeywordShare(line, 'metadata') > 0.5) && !hasKeyword(line.keywords, 'itemDetail');
  return isColumnHeader || isAddress || isMetadata || RECEIPT_DATA_PATTERN.test(line.text);
}

/** Barcodes, tax notes, department headings and specks stand between the lines of an item but are no name. */
function isNameLine(line: ReceiptLine): boolean {
  const letterCount = countLetters(line.label.text);
  const isCode = letterCount < 3 && !/^\d+ ?\p{L}{1,2}$/u.test(line.label.text);
  const isNote =
    line.kind === 'note' &&
    line.strength > 0.4 &&
    (line.numbers.length > 0 || hasExactKeyword(line.keywords, 'note'));
  const isKeywordLine =
    isNote || line.strength > 0.7 || measureKeywordShare(line, 'department', 'columnHeader') > 0.7;
  return !isCode && !isKeywordLine && !HEADING_PATTERN.test(line.text);
}

function collectNameLines(
  lines: ReceiptLine[],
  startIndex: number,
  direction: 1 | -1,
  amountIndexes: Set<number>,
): ReceiptLine[] {
  const [firstAmountIndex = 0] = amountIndexes;
  const nameLines: ReceiptLine[] = [];
  for (let distance = 1; distance <= MAX_SCANNED_LINE_COUNT; distance++) {
    const index = startIndex + direction * distance;
    const line = lines[index];
    if (!line || amountIndexes.has(index) || isBoundary(line, index < firstAmountIndex)) break;
    const isDetached = hasGapAbove(lines, direction === 1 ? index : index + 1);
    if (isDetached && (nameLines.length > 0 || lines[startIndex]!.label.text !== '')) break;
    // A quantity line beyond the name is the edge of the item.
    if (nameLines.length > 0 && line.label.text === '' && line.amounts.length > 0) break;
    if (isNameLine(line)) nameLines.push(line);
  }
  return nameLines.slice(0, MAX_NAME_LINE_COUNT);
}

const getLength = (line: ReceiptLine) => line.label.text.length;
/** A line such as "Original price  2.00" holds the amount of the product named above it. */
const isPriceLabel = ({ kind, strength }: ReceiptLine) =>
  (kind === 'regularPrice' || kind === 'netPrice') && strength === 1;
const hasOwnName = ({ item: { step } }: Surroundings) =>
  step.line.label.text !== '' && !isPriceLabel(step.line);

/** Returns the share of the room before the line's figures that its label would fill with one more word. */
function measureFill({ label, lefts, rights, amounts, pricing }: ReceiptLine, wordLength: number): number {
  const figureStarts = [...amounts, ...(pricing?.tokens ?? [])]
    .map(({ start }) => start)
    .filter((start) => start >= label.end);
  if (figureStarts.length === 0) return 1;
  const labelWidth = rights[label.end - 1]! - lefts[label.start]!;
  return (
    (labelWidth * (1 + (wordLength + 1) / (label.end - label.start))) /
    (lefts[Math.min(...figureStarts)]! - lefts[label.start]!)
  );
}

/** A name wraps only when its next word would not have fitted on the line. */
function wrapsInto(line: ReceiptLine, nextLine: ReceiptLine, wrapWidth: number): boolean {
  const nextWordLength = nextLine.label.text.split(' ')[0]!.length;
  const indent = measureIndent(nextLine, line);
  // Below a line that starts with a code or count, the rest of the name can start at the margin.
  const isAtMargin =
    indent < 0 &&
    /\d/.test(line.text.slice(0, line.label.start)) &&
    nextLine.lefts[0]! >= line.lefts[0]! - line.height / 2;
  return (
    (isAtMargin || (indent > -MAX_CONTINUATION_OUTDENT && indent < MAX_CONTINUATION_INDENT)) &&
    measureFill(line, nextWordLength) >= MIN_COLUMN_FILL &&
    wrapWidth >= MIN_WRAP_WIDTH &&
    getLength(line) + 1 + nextWordLength > wrapWidth * WRAP_TOLERANCE
  );
}

/** Returns the leading `candidates` that continue the name on `line`, downwards or upwards. */
function followWrap(line: ReceiptLine, candidates: ReceiptLine[], wrapWidth: number): ReceiptLine[] {
  const breakIndex = candidates.findIndex((candidate, index) => {
    const previous = candidates[index - 1] ?? line;
    return candidate.index > line.index
      ? !wrapsInto(previous, candidate, wrapWidth)
      : !wrapsInto(candidate, previous, wrapWidth);
  });
  return candidates.slice(0, breakIndex < 0 ? undefined : breakIndex);
}

/** Returns the longest of `candidates` with the lines that it wraps from and into. */
function selectName(candidates: ReceiptLine[], wrapWidth: number): ReceiptLine[] {
  const ordered = candidates.toSorted((left, right) => left.index - right.index);
  const anchor = candidates.toSorted(
    (left, right) => countLetters(right.label.text) - countLetters(left.label.text),
  )[0];
  if (!anchor) return [];
  const position = ordered.indexOf(anchor);
  return [
    ...followWrap(anchor, ordered.slice(0, position).reverse(), wrapWidth).reverse(),
    anchor,
    ...followWrap(anchor, ordered.slice(position + 1), wrapWidth),
  ];
}

/** Some tills print the figures first. Then the last item has a name below it and the first has none above. */
function areNamesBelowFigures(surroundings: Surroundings[]): boolean {
  const unnamed = surroundings.filter((entry) => !hasOwnName(entry));
  const countWith = (side: 'above' | 'below') => unnamed.filter((entry) => entry[side].length > 0).length;
  return countWith('below') > countWith('above');
}

/** The receipt's header stands above the first item, so that item's label must itself show that it is a remainder. */
function isNameEnding({ label }: ReceiptLine): boolean {
  return /^[\p{Ll}\d]/u.test(label.text) || label.text.length <= MAX_REMAINDER_LENGTH;
}

/** Tells whether wrapped names have their amount on the last line rather than the first. */
function areAmountsOnLastLine(surroundings: Surroundings[], wrapWidth: number): boolean {
  const named = surroundings.filter(hasOwnName);
  const headCount = named.filter(
    ({ item, above: [line] }) =>
      line &&
      wrapsInto(line, item.step.line, wrapWidth) &&
      getLength(line) >= getLength(item.step.line) &&
      (item !== surroundings[0]!.item || isNameEnding(item.step.line)),
  ).length;
  const tailCount = named.filter(
    ({ item, below: [line] }) =>
      line && wrapsInto(item.step.line, line, wrapWidth) && getLength(line) <= getLength(item.step.line) + 2,
  ).length;
  return headCount > 0 && headCount + (surroundings.length - named.length) / 2 > tailCount;
}

/** Gives each item the lines of its name: its own label, lines above or below it, or both. */
export function assignNames(items: DraftItem[], steps: Step[], lines: ReceiptLine[]): void {
  const amountIndexes = new Set(steps.filter(({ role }) => role !== 'ignored').map(({ line }) => line.index));
  const surroundings = items.map((item) => ({
    item,
    above: collectNameLines(lines, item.step.line.index, -1, amountIndexes),
    below: collectNameLines(lines, item.step.line.index, 1, amountIndexes).filter(
      ({ isInPriceColumn }) => !isInPriceColumn,
    ),
  }));
  const wrapWidth = Math.max(
    ...surroundings
      .flatMap((entry, position) => [
        entry.item.step.line,
        ...entry.above.slice(0, position > 0 ? undefined : hasOwnName(entry) ? 0 : 2),
      ])
      .map(getLength),
  );
  const isNameBelow = areNamesBelowFigures(surroundings);
  const isAmountOnLastLine = !isNameBelow && areAmountsOnLastLine(surroundings, wrapWidth);

  for (const [position, entry] of surroundings.entries()) {
    const { line } = entry.item.step;
    const takenLines = surroundings[position - 1]?.item.nameLines ?? [];
    const next = surroundings[position + 1];
    const above = entry.above.filter((candidate) => !takenLines.includes(candidate));
    const below = entry.below.filter(
      (candidate) => isNameBelow || !next || hasOwnName(next) || candidate !== next.above[0],
    );
    if (!hasOwnName(entry)) {
      // The header of the receipt stands above the first item, so only the nearest line can start its name.
      const candidates =
        position === 0 && above[0] ? [above[0], ...followWrap(above[0], above.slice(1), wrapWidth)] : above;
      entry.item.nameLines = selectName(isNameBelow || above.length === 0 ? below : candidates, wrapWidth);
    } else if (isAmountOnLastLine) {
      entry.item.nameLines = [...followWrap(line, above, wrapWidth).reverse(), line];
    } else {
      entry.item.nameLines = [line, ...followWrap(line, below, wrapWidth)];
    }
  }
}
