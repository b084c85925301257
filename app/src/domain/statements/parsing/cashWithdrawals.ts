import { createMatcher, splitPhrases, toKeywordText } from '../keywords';
import { memoize } from '../memoize';
import type { ParsedRow } from '../types';

const hasWithdrawalKeyword = createMatcher(
  `atm, abm, atmwithdraw*, cash withdraw*, cash wdl, cash advance, cash machine, cashpoint, cash disbursement,
  withdrawal cash, ^cash at, ^lnk,
  bargeld, bargeldaus*, bargeldab*, bargeldbezug, barauszahlung, *abhebung, barbehebung, barbezug, ^auszahlung$,
  auszahlung girocard, *geldautomat*, ^automat, gaa, ga nr*, bankomat, bankomatbehebung, bezug bancomat,
  bezug * bancomat, bancomat bezug, bancomatbezug, postomat,
  retrait, retraits, ret dab, ^dab,
  cajero*, retirada de efectivo, retirada efectivo, retiro de efectivo, retiro efectivo, retiro en efectivo,
  retiro sin tarjeta, ret efectivo, disposición de efectivo, disposición efectivo, disp efectivo,
  reintegro efectivo, ^reintegro, extracción,
  saque, saques, saque24*, retirada de dinheiro, caixa eletrônico, banco24*, banco 24*, levantamento,
  prelievo, prelievi, prelevamento, prel bancomat, prel contant*, sportello automatico,
  банкомат*, снятие наличных, снятие денег, выдача наличных, выдача денежных средств, получение наличных,
  зняття готівки, видача готівки, отримання готівки`,
);

/** Each phrase above contains one of these, so most descriptions are ruled out without being normalised. */
const WITHDRAWAL_STEMS = splitPhrases(
  `atm, abm, cash, lnk, barg, barb, hebung, uszahlung, gaa, ga nr, omat, retr, retir, dab, jero, fectivo, integro,
  xtracc, saque, xa el, banco24, banco 24, vantament, prel, банкомат, наличн, сняти, выдача, готівк`,
);

/**
 * A fee for a withdrawal is spending. ATM is also the transit operator of Milan and of Barcelona, and "retrait"
 * also means collecting a parcel or drawing on savings.
 */
const hasExclusionKeyword = createMatcher(
  `fee, fees, surcharge, charge, interest, *gebühr*, *entgelt*, frais, commission*, comisión, ^com, tarifa, ^tar, juros,
  iof, комисси*, комісі*, atm milano, milano atm, atm mobilitat, azienda trasporti, pagamento pos,
  point retrait, colis, livret`,
);

const isWithdrawalType = createMatcher(
  `^cash$, ^cpt$, ^c l$, ^bargeld$, ^espèces$, ^efectivo$, ^dinheiro$, ^contanti$, ^наличные$, ^готівка$,
  ^снятие$, ^зняття$`,
);

/** A withdrawal can mention its fee: "no fee", "mit Kundenentgelt". */
const FEE_REMARK_PATTERN = / (?:no|without|mit|inkl|ohne|sans|sin|sem|senza|без) \S+/g;
/** A word and the amount after it: "Entgelt 4,95", "comisión: 0,00". */
const LABELLED_AMOUNT_PATTERN = /\S{1,30} (?:[€£$]|eur )?(\d+)[.,](\d\d)(?![.,]?\d)/gi;
const MAX_FEE_SHARE = 0.1;

/** `amount` is in minor units. A fee that is a small share of it is a remark on a withdrawal. */
export function isExcludedFromCash(description: string, amount: number): boolean {
  const text = description.replace(LABELLED_AMOUNT_PATTERN, (remark, units: string, cents: string) =>
    Number(units + cents) <= Math.abs(amount) * MAX_FEE_SHARE ? '' : remark,
  );
  return hasExclusionKeyword(toKeywordText(text).replace(FEE_REMARK_PATTERN, ''));
}

/** For the bank's own type or category, where the bare word "Cash" is enough. */
export function isCashWithdrawalType(type: string): boolean {
  const keywordText = toKeywordText(type);
  return (isWithdrawalType(keywordText) || hasWithdrawalKeyword(keywordText)) && !isExcludedFromCash(type, 0);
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
  const namesWithdrawal = memoize((text) => hasWithdrawalKeyword(toKeywordText(text)));
  return (rows) => {
    for (const row of findRowsWithStem(rows)) {
      const { amount, description } = row;
      row.isCashWithdrawal ||=
        amount < 0 &&
        // Without their reference numbers, descriptions repeat.
        namesWithdrawal(description.replace(/\d{3,}/g, ' 0 ')) &&
        !isExcludedFromCash(description, amount);
    }
  };
}
