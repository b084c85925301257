import { createMatcher, toKeywordText } from '../keywords';

const hasWithdrawalKeyword = createMatcher(
  `atm, abm, cash withdraw*, cash wdl, cash advance, cash machine, cashpoint, cash disbursement, withdrawal cash,
  ^lnk, bargeld, bargeldaus*, bargeldab*, bargeldbezug, barauszahlung, barabhebung, barbehebung, barbezug,
  *geldautomat*, gaa, ga nr*, bankomat, bankomatbehebung, bezug bancomat, bezug * bancomat,
  bancomat bezug, bancomatbezug, postomat,
  retrait, retraits, ret dab, cajero*, retirada de efectivo, retirada efectivo, retiro de efectivo,
  retiro efectivo, retiro en efectivo, disposición de efectivo, disposición efectivo, disp efectivo,
  reintegro efectivo, ^reintegro, extracción, saque, saques, caixa eletrônico, banco24*, banco 24*, levantamento,
  prelievo, prelievi, prelevamento, prel bancomat, sportello automatico, банкомат*, снятие наличных,
  снятие денег, выдача наличных, получение наличных, зняття готівки, видача готівки, отримання готівки`,
);

/** Each phrase above contains one of these, so most descriptions are ruled out without being normalised. */
const WITHDRAWAL_STEMS =
  `atm|abm|cash|lnk|barg|bara|barb|geldaut|gaa|ga nr|omat|retr|ret dab|cajero|efectivo|reinteg|extracc|saque|caixa el|banco24|banco 24|levant|prel|sportello|банкомат|наличн|сняти|готівк`.split(
    '|',
  );
const WITHDRAWAL_STEM_PATTERN = new RegExp(WITHDRAWAL_STEMS.join('|'));

/** A fee for a withdrawal is spending, and ATM is also the transit operator of Milan and of Barcelona. */
const hasExclusionKeyword = createMatcher(
  `fee, fees, surcharge, charge, interest, *gebühr*, *entgelt*, frais, commission*, comisión, com, tarifa, tar, juros,
  iof, комисси*, комісі*, atm milano, milano atm, atm mobilitat, azienda trasporti, pagamento pos`,
);

const isWithdrawalType = createMatcher(
  `^cash$, ^cpt$, ^c l$, ^bargeld$, ^espèces$, ^efectivo$, ^dinheiro$, ^contanti$, ^наличные$, ^готівка$`,
);

export function describesCashWithdrawal(description: string): boolean {
  if (!WITHDRAWAL_STEM_PATTERN.test(description.toLowerCase())) return false;
  const keywordText = toKeywordText(description);
  return hasWithdrawalKeyword(keywordText) && !hasExclusionKeyword(keywordText);
}

/** For the bank's own type or category, where the bare word "Cash" is enough. */
export function isCashWithdrawalType(type: string): boolean {
  return isWithdrawalType(toKeywordText(type)) || describesCashWithdrawal(type);
}

export function describesWithdrawalFee(description: string): boolean {
  return hasExclusionKeyword(toKeywordText(description));
}
