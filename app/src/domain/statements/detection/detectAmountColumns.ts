import { toKeywordText } from '../keywords';
import { countBalanceSteps, getValues, negateValues, subtractMagnitudes } from './balances';
import { findCurrencySymbols } from './findCurrencySymbols';
import { classifyNumberHeader } from './headerKeywords';
import type { ColumnProfile } from './profileColumns';
import { countMatches, findBest } from './statistics';
import { hasCreditKeyword } from '../parsing/rowKeywords';

const AMOUNT_KINDS = ['accountAmount', 'amountBeforeFee', 'amount', 'transactionAmount'] as const;

/** Only the leading rows of a sample are neighbours, so only they can show a running balance. */
const MAX_EXPECTED_STEP_COUNT = 10;

type NumberKind = ReturnType<typeof classifyNumberHeader>;

export type AmountColumns = Partial<
  Record<'amount' | 'debit' | 'credit' | 'originalAmount' | 'fee' | 'mcc' | 'balance', ColumnProfile>
>;

function countNonZero({ amounts }: ColumnProfile): number {
  return countMatches(amounts, (amount) => amount?.value);
}

export function hasNegativeAmount({ amounts }: ColumnProfile): boolean {
  return amounts.some((amount) => amount !== null && amount.value < 0);
}

/** Counts the cells with a sign, separator or symbol, which reference numbers lack. */
function countMoneyLike({ amounts }: ColumnProfile): number {
  return countMatches(
    amounts,
    (amount) => amount?.value && (amount.sign || amount.currencySymbol || /[.,]/.test(amount.digits)),
  );
}

/** True if no row fills both columns, as with debits and credits. */
function areExclusive(left: ColumnProfile, right: ColumnProfile): boolean {
  return left.amounts.every((amount, index) => !amount?.value || !right.amounts[index]?.value);
}

function isBalanceOf(balance: ColumnProfile, amount: ColumnProfile): boolean {
  const balances = getValues(balance);
  const values = getValues(amount);
  const stepCount = Math.max(
    countBalanceSteps(values, balances),
    countBalanceSteps(negateValues(values), balances),
  );
  return stepCount > 0 && stepCount >= (Math.min(countNonZero(amount), MAX_EXPECTED_STEP_COUNT) - 1) / 2;
}

/** The first evidence that tells the columns apart decides: the balance, the descriptions, then the signs. */
function orderDebitAndCredit(
  left: ColumnProfile,
  right: ColumnProfile,
  profiles: readonly ColumnProfile[],
  balance?: ColumnProfile,
): AmountColumns {
  const balances = balance ? getValues(balance) : [];
  const countSteps = (credit: ColumnProfile, debit: ColumnProfile) =>
    countBalanceSteps(
      subtractMagnitudes(
        getValues(credit).map((value) => Math.abs(value ?? 0)),
        getValues(debit),
      ),
      balances,
    );
  const getCreditShare = (column: ColumnProfile) => {
    const creditRows = column.amounts.filter(
      (amount, rowIndex) =>
        amount?.value && profiles.some(({ texts }) => hasCreditKeyword(toKeywordText(texts[rowIndex]!))),
    );
    return Math.round(creditRows.length / (countNonZero(column) || 1));
  };
  const leftCreditScore =
    countSteps(left, right) - countSteps(right, left) ||
    getCreditShare(left) - getCreditShare(right) ||
    Number(hasNegativeAmount(right) && !hasNegativeAmount(left) && countNonZero(right) >= countNonZero(left));
  return leftCreditScore > 0
    ? { debit: right, credit: left, balance }
    : { debit: left, credit: right, balance };
}

/** For columns whose names say nothing: a running balance, a debit and credit pair, or the likeliest amount. */
function detectByValues(
  profiles: readonly ColumnProfile[],
  unnamedColumns: readonly ColumnProfile[],
  namedBalance?: ColumnProfile,
): AmountColumns {
  const columns = unnamedColumns.filter(({ shape }) => shape === 'number');
  const moneyColumns = columns.filter((column) => countMoneyLike(column) > 0);
  const candidates = moneyColumns.length > 0 ? moneyColumns : columns;
  const balance =
    namedBalance ??
    candidates.find((column) => candidates.some((other) => other !== column && isBalanceOf(column, other)));
  const amountCandidates = candidates.filter((column) => column !== balance);

  const left = amountCandidates.find((column, index) => {
    const next = amountCandidates[index + 1];
    return next?.index === column.index + 1 && areExclusive(column, next);
  });
  if (left)
    return orderDebitAndCredit(
      left,
      amountCandidates[amountCandidates.indexOf(left) + 1]!,
      profiles,
      balance,
    );

  const confirmedAmount = balance && amountCandidates.find((column) => isBalanceOf(balance, column));
  const amount =
    confirmedAmount ??
    findBest(amountCandidates, (column) => countMoneyLike(column) + Number(hasNegativeAmount(column)) / 2);
  // Unsigned amounts before an empty column are the debits of a period without credits.
  const emptyNeighbor =
    amount &&
    unnamedColumns.find(
      ({ index, shape, name }) => index === amount.index + 1 && shape === 'empty' && name === '',
    );
  if (emptyNeighbor && amount.amounts.every((cell) => !cell?.sign))
    return { debit: amount, credit: emptyNeighbor, balance };
  return { amount, balance };
}

/** The balance shows whether the amount includes the fee. Without one, a fee beside the amount is separate. */
function isSeparateFee(
  fee: ColumnProfile,
  { amount, balance }: AmountColumns,
  profiles: readonly ColumnProfile[],
): boolean {
  if (!amount) return false;
  const amountKind = classifyNumberHeader(amount.headerText);
  if (amountKind === 'amountBeforeFee') return true;
  if (balance) {
    const values = getValues(amount);
    const separateCount = countBalanceSteps(subtractMagnitudes(values, getValues(fee)), getValues(balance));
    const includedCount = countBalanceSteps(values, getValues(balance));
    if (separateCount !== includedCount) return separateCount > includedCount;
  }
  const feeOffset = precedesOneCurrency(amount, profiles) ? 2 : 1;
  return amountKind !== 'accountAmount' && fee.index === amount.index + feeOffset;
}

/** Merchant category codes under another name, such as a "transaction type" of 5411. */
function holdsMerchantCodes({ headerText, filledTexts }: ColumnProfile): boolean {
  const codeCount = countMatches(filledTexts, (text) => /^[3-9]\d{3}$/.test(text));
  return /тип|categor|категор/.test(headerText) && codeCount > filledTexts.length / 2;
}

function namesCurrency({ name }: ColumnProfile): boolean {
  return findCurrencySymbols(name).length > 0;
}

/** The currency beside an original amount varies; that beside the account's amount does not. */
function precedesOneCurrency(column: ColumnProfile, profiles: readonly ColumnProfile[]): boolean {
  const nextColumn = profiles.find(({ index }) => index === column.index + 1);
  return nextColumn?.shape === 'currency' && new Set(nextColumn.texts).size === 1;
}

/** `columns` are ordered by the rank of their names. Among equal names, the fullest that moves the balance wins. */
function chooseAmountColumn(
  columns: readonly ColumnProfile[],
  profiles: readonly ColumnProfile[],
  balance?: ColumnProfile,
): ColumnProfile | undefined {
  const fullestCount = Math.max(...columns.map(countNonZero));
  const fullColumns = columns.filter((column) => countNonZero(column) >= fullestCount / 2);
  const getKind = ({ headerText }: ColumnProfile) => classifyNumberHeader(headerText);
  return findBest(
    fullColumns.filter((column) => getKind(column) === getKind(fullColumns[0]!)),
    (column) =>
      countNonZero(column) +
      (balance ? countBalanceSteps(getValues(column), getValues(balance)) : 0) +
      Number(namesCurrency(column)) / 2 +
      Number(precedesOneCurrency(column, profiles)) / 4,
  );
}

/** Finds the other half of a debit and credit pair of which only `column` has a known name. */
function findCounterpart(column: ColumnProfile | undefined, candidates: readonly ColumnProfile[]) {
  return (
    column &&
    candidates.find(
      (other) =>
        Math.abs(other.index - column.index) === 1 && countNonZero(other) > 0 && areExclusive(column, other),
    )
  );
}

/** Some files have both a pair and a single amount. The single one is used if it is signed and as complete. */
function prefersSingleAmount(amount: ColumnProfile, pairCount: number): boolean {
  const isInAccountCurrency = classifyNumberHeader(amount.headerText) !== 'transactionAmount';
  const amountCount = countNonZero(amount);
  return (
    pairCount < amountCount / 2 ||
    (hasNegativeAmount(amount) && isInAccountCurrency && amountCount >= pairCount)
  );
}

export function detectAmountColumns(profiles: readonly ColumnProfile[]): AmountColumns {
  const columns = profiles.filter(({ shape }) => shape === 'number' || shape === 'empty');
  const kinds = columns.map(({ headerText }) => classifyNumberHeader(headerText));
  const findColumns = (kind: NumberKind) => columns.filter((_, index) => kinds[index] === kind);
  const findFullest = (kind: NumberKind) => findBest(findColumns(kind), countNonZero);
  const unnamedColumns = findColumns(undefined);
  const namedAmounts = AMOUNT_KINDS.flatMap(findColumns).filter(({ shape }) => shape === 'number');
  const balance = findFullest('balance');
  const original = findFullest('original');

  function detectMainColumns(): AmountColumns {
    const amount = chooseAmountColumn(namedAmounts, profiles, balance);
    // "Cheques and other payments" is named like a cheque number.
    const candidates = [...unnamedColumns, ...findColumns('ignored').filter(countMoneyLike)];
    const debit = findFullest('debit') ?? findCounterpart(findFullest('credit'), candidates);
    const credit = findFullest('credit') ?? findCounterpart(debit, candidates);
    const pairCount = (debit ? countNonZero(debit) : 0) + (credit ? countNonZero(credit) : 0);
    if (amount && (pairCount === 0 || prefersSingleAmount(amount, pairCount))) return { amount, balance };
    if (pairCount > 0) return { debit, credit, balance };
    const detected = detectByValues(profiles, unnamedColumns, balance);
    if (detected.amount || detected.debit) return detected;
    return {
      amount: original ?? findBest(findColumns('ignored').filter(countMoneyLike), countMoneyLike),
      balance,
    };
  }

  const mainColumns = detectMainColumns();
  const { amount } = mainColumns;
  // Beside "Amount (EUR)" or the account's own "Amount", a plain "Amount" is in the currency of the purchase.
  const plainAmounts = namedAmounts.filter(
    ({ name }) => amount && (namesCurrency(amount) || name === amount.name),
  );
  const fee = findFullest('fee');
  return {
    ...mainColumns,
    originalAmount: [original, ...findColumns('transactionAmount'), ...plainAmounts].find(
      (column) => column && column !== amount,
    ),
    fee: fee && isSeparateFee(fee, mainColumns, profiles) ? fee : undefined,
    mcc: findFullest('mcc') ?? columns.find(holdsMerchantCodes),
  };
}
