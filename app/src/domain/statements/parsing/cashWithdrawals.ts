import { createMatcher, splitPhrases, toKeywordText } from '../keywords';
import { memoize } from '../memoize';
import type { ParsedRow } from '../types';

const hasWithdrawalKeyword = createMatcher(
  `atm, abm, cash withdraw*, cash wdl, cash advance, cash machine, cashpoint, cash disbursement, withdrawal cash,
  ^lnk, bargeld, bargeldaus*, bargeldab*, bargeldbezug, barauszahlung, barabhebung, barbehebung, barbezug,
  *geldautomat*, gaa, ga nr*, bankomat, bankomatbehebung, bezug bancomat, bezug * bancomat,
  bancomat bezug, bancomatbezug, postomat,
  ^automat,
  retrait, retraits, ret dab, cajero*, retirada de efectivo, retirada efectivo, retiro de efectivo,
  retiro efectivo, retiro en efectivo, disposición de efectivo, disposición efectivo, disp efectivo,
  reintegro efectivo, ^reintegro, extracción, saque, saques, caixa eletrônico, banco24*, banco 24*, levantamento,
  prelievo, prelievi, prelevamento, prel bancomat, sportello automatico, банкомат*, снятие наличных,
  снятие денег, выдача наличных, получение наличных, зняття готівки, видача готівки, отримання готівки`,
);

/** Each phrase above contains one of these, so most descriptions are ruled out without being normalised. */
const WITHDRAWAL_STEMS = splitPhrases(
  `atm, abm, cash, lnk, barg, bara, barb, gaa, ga nr, omat, retr, ret dab, cajero, efectivo, reinteg, extracc, saque,
  caixa el, banco24, banco 24, levant, prel, банкомат, наличн, сняти, готівк`,
);

/** A fee for a withdrawal is spending, and ATM is also the transit operator of Milan and of Barcelona. */
const hasExclusionKeyword = createMatcher(
  `fee, fees, surcharge, charge, interest, *gebühr*, *entgelt*, frais, commission*, comisión, ^com, tarifa, ^tar, juros,
  iof, комисси*, комісі*, atm milano, milano atm, atm mobilitat, azienda trasporti, pagamento pos`,
);

const isWithdrawalType = createMatcher(
  `^cash$, ^cpt$, ^c l$, ^bargeld$, ^espèces$, ^efectivo$, ^dinheiro$, ^contanti$, ^наличные$, ^готівка$,
  ^снятие$, ^зняття$`,
);

/** A withdrawal can mention its fee: "no fee", "mit Kundenentgelt", "comisión 0,00". */
const FEE_REMARK_PATTERN =
  / (?:no|without|mit|inkl|ohne|sans|sin|sem|senza|без) \S+| \S+(?: eur)? 0 00(?= )/g;

export function isExcludedFromCash(description: string): boolean {
  return hasExclusionKeyword(toKeywordText(description).replace(FEE_REMARK_PATTERN, ''));
}

function describesCashWithdrawal(text: string): boolean {
  return hasWithdrawalKeyword(toKeywordText(text)) && !isExcludedFromCash(text);
}

/** For the bank's own type or category, where the bare word "Cash" is enough. */
export function isCashWithdrawalType(type: string): boolean {
  return isWithdrawalType(toKeywordText(type)) || describesCashWithdrawal(type);
}

/** Returns the rows whose description contains a stem. One native search per stem beats a pattern per row. */
function findRowsWithStem(rows: readonly ParsedRow[]): ParsedRow[] {
  // "İ" is the only letter whose lower case is longer, which would shift the offsets.
  const text = rows
    .map((row) => row.description)
    .join('\n')
    .replaceAll('İ', 'I')
    .toLowerCase();
  const offsets: number[] = [];
  for (const stem of WITHDRAWAL_STEMS) {
    for (let offset = text.indexOf(stem); offset >= 0; offset = text.indexOf(stem, offset + 1))
      offsets.push(offset);
  }

  const matchingRows = new Set<ParsedRow>();
  let rowIndex = -1;
  let rowEndOffset = 0;
  for (const offset of offsets.sort((left, right) => left - right)) {
    while (rowEndOffset <= offset) rowEndOffset += rows[++rowIndex]!.description.length + 1;
    matchingRows.add(rows[rowIndex]!);
  }
  return [...matchingRows];
}

/** Returns a function that sets `isCashWithdrawal` on the spending rows whose description says so. */
export function createCashWithdrawalMarker(): (rows: readonly ParsedRow[]) => void {
  const isWithdrawal = memoize(describesCashWithdrawal);
  return (rows) => {
    for (const row of findRowsWithStem(rows)) {
      // Without their reference numbers, descriptions repeat.
      if (row.amount < 0) row.isCashWithdrawal ||= isWithdrawal(row.description.replace(/\d{3,}/g, ' 0 '));
    }
  };
}
