import { toKeywordText } from '../keywords';
import {
  classifyStatus,
  hasCreditKeyword,
  hasPurchaseKeyword,
  hasTransferKeyword,
} from '../parsing/rowKeywords';
import type { StatementMapping } from '../types';
import { classifyTextHeader } from './headerKeywords';
import type { ColumnProfile } from './profileColumns';
import { countMatches, findBest } from './statistics';

/** A payer column without a payee column can name the holder, so it follows the description. */
const RANK_BY_TEXT_KIND = { party: 0, payee: 0, description: 1, payer: 2, detail: 2, unknown: 3, type: 4 };
const WORD_PATTERN = /(?:^|[^\d_])[A-Za-zÀ-žА-яЄІЇєії]{3}/;
/** One token of letters and digits, such as a transaction id or an IBAN. */
const IDENTIFIER_PATTERN = /^(?=.*\d.*\d.*\d)[\w*-]+$/;
const MAX_STATUS_LENGTH = 30;
const MAX_LABEL_COUNT = 8;
const MAX_LABEL_WORD_COUNT = 3;

type TextKind = NonNullable<ReturnType<typeof classifyTextHeader>> | 'unknown';

export interface TextColumns extends Pick<StatementMapping, 'descriptionColumns' | 'partyColumns'> {
  status?: ColumnProfile;
  type?: ColumnProfile;
  category?: ColumnProfile;
}

function holdsWords({ filledTexts }: ColumnProfile): boolean {
  const wordCellCount = countMatches(
    filledTexts,
    (text) => WORD_PATTERN.test(text) && !IDENTIFIER_PATTERN.test(text),
  );
  return wordCellCount > 0 && wordCellCount >= filledTexts.length / 3;
}

/** The length of all distinct values, without digits: high for a description, low for a repeated label. */
function measureVariety({ filledTexts }: ColumnProfile): number {
  return [...new Set(filledTexts)].join('').replace(/\d/g, '').length;
}

function isFull({ texts, filledTexts }: ColumnProfile): boolean {
  return filledTexts.length === texts.length;
}

function isConstant(column: ColumnProfile): boolean {
  return isFull(column) && column.texts.length > 1 && new Set(column.texts).size === 1;
}

/** True for a few short labels such as "Purchase" and "Pix sent", whatever the column is named. */
function holdsTypeLabels({ filledTexts }: ColumnProfile): boolean {
  const labels = [...new Set(filledTexts)];
  const isTypeLabel = (text: string) =>
    text.split(' ').length <= MAX_LABEL_WORD_COUNT &&
    [hasPurchaseKeyword, hasTransferKeyword, hasCreditKeyword].some((hasKeyword) =>
      hasKeyword(toKeywordText(text)),
    );
  return (
    labels.length <= Math.min(MAX_LABEL_COUNT, filledTexts.length / 2) &&
    countMatches(labels, isTypeLabel) > labels.length / 2
  );
}

function getStatusShare({ filledTexts }: ColumnProfile): number {
  const values = [...new Set(filledTexts)];
  if (values.length === 0 || values.length > MAX_LABEL_COUNT) return 0;
  const isStatus = (text: string) => text.length <= MAX_STATUS_LENGTH && classifyStatus(toKeywordText(text));
  return countMatches(values, isStatus) / values.length;
}

/** Sorts by the rank of the name, and columns whose name says little by their variety. */
function sortPayeeFirst(
  columns: readonly ColumnProfile[],
  getRank: (column: ColumnProfile) => number,
): ColumnProfile[] {
  return columns
    .map((column) => {
      const rank = holdsTypeLabels(column) ? RANK_BY_TEXT_KIND.type : getRank(column);
      const variety =
        rank >= RANK_BY_TEXT_KIND.unknown ? measureVariety(column) : Number(!isConstant(column));
      return { column, rank, variety };
    })
    .sort((left, right) => left.rank - right.rank || right.variety - left.variety)
    .map(({ column }) => column);
}

export function detectTextColumns(profiles: readonly ColumnProfile[]): TextColumns {
  const columns = profiles.filter(({ shape }) => shape === 'text' || shape === 'empty');
  const kinds = new Map(
    columns.map((column) => [column, classifyTextHeader(column.headerText) ?? 'unknown'] as const),
  );
  const findColumns = (kind: TextKind) => columns.filter((column) => kinds.get(column) === kind);

  const status =
    findBest(findColumns('status'), getStatusShare) ??
    [...findColumns('unknown'), ...findColumns('detail')].find(
      (column) => isFull(column) && getStatusShare(column) === 1,
    );
  const [payee] = findColumns('payee');
  const [payer] = findColumns('payer');
  const partyColumns = payee && payer ? { payee: payee.index, payer: payer.index } : undefined;

  const getRank = (column: ColumnProfile) =>
    RANK_BY_TEXT_KIND[kinds.get(column) as keyof typeof RANK_BY_TEXT_KIND];
  const hasNamedDescription = columns.some(
    (column) => getRank(column) <= RANK_BY_TEXT_KIND.description && column.shape === 'text',
  );
  const isDescriptive = (column: ColumnProfile) => {
    if (getRank(column) === undefined || column === status) return false;
    if (partyColumns && (column === payee || column === payer)) return false;
    // A named column can be empty in the sample and filled elsewhere in the file.
    if (column.shape === 'empty') return getRank(column) <= RANK_BY_TEXT_KIND.detail;
    if (getRank(column) <= RANK_BY_TEXT_KIND.description) return true;

    return (
      holdsWords(column) && !(hasNamedDescription && isConstant(column) && kinds.get(column) === 'unknown')
    );
  };
  const descriptionColumns = sortPayeeFirst(columns.filter(isDescriptive), getRank);

  if (!partyColumns && !descriptionColumns.some(({ shape }) => shape === 'text')) {
    const mostVaried = findBest(columns.filter(holdsWords), measureVariety);
    if (mostVaried) descriptionColumns.unshift(mostVaried);
  }

  return {
    descriptionColumns: descriptionColumns.map(({ index }) => index),
    partyColumns,
    status,
    type: findBest(
      findColumns('type').filter((column) => !isConstant(column)),
      (column) => -measureVariety(column) || -Infinity,
    ),
    category: findBest(findColumns('category'), measureVariety),
  };
}
