import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';
import { createTermMatcher } from '@tallyroll/common/categorization/termMatcher';
import { tokenizeText } from '@tallyroll/common/text';

import { hasTransferKeyword } from './descriptionKeywords';
import {
  BUSINESS_WORDS,
  DESCRIPTOR_WORDS,
  GIVEN_NAMES,
  LEADING_LEGAL_FORMS,
  PURCHASE_WORDS,
  TRAILING_LEGAL_FORMS,
} from './merchantWords';
import { parseDescription } from './parseDescription';

/** Person-to-person services, titles, and the legal forms of sole traders, who trade under their own names. */
const findPersonTerm = createTermMatcher([
  {
    person: `zelle, venmo, cash app, cashapp, apple cash, interac, p2p, c2c, pix, ^ted, ^doc, bizum, mb way, spei,
      twint, wero, lydia, paylib, satispay, swish, blik, tikkie, western union, moneygram, remitly, sent money,
      money sent, sent to, faster payment, standing order, cheque, сбп, sbp, sbol, на картку, на карту,
      на рахунок, на счет, по номеру, за номером, перечисление, ^mr, ^mrs, ^ms, ^miss, herr, herrn, frau, mme,
      monsieur, madame, ^sr, sra, фоп, fop, ип, ^ip`,
  },
]);

/** A web domain, an ampersand or the prefix of a card terminal. */
const BUSINESS_SIGN_PATTERN = /\.(?:com|net|org|io)\b|&|\b(?:sq|tst|sumup|zettle) ?[*_]/i;
const SLAVIC_SURNAME_PATTERN = /(?:ов|ев|ова|ева|енко|чук|вич|вна|ськии|скии)$/;
/** A number or a state code such as card terminals print after the merchant. */
const STORE_DETAIL_PATTERN = /^#?\d{2,5}$|^[a-z]{2}$/;
const CARD_WORDS = new Set(['card', 'carte', 'tarjeta', 'cartao', 'carta']);

function isBusinessWord(token: string): boolean {
  return (
    PURCHASE_WORDS.has(token) ||
    BUSINESS_WORDS.has(token) ||
    DESCRIPTOR_WORDS.has(token) ||
    LEADING_LEGAL_FORMS.has(token) ||
    TRAILING_LEGAL_FORMS.has(token)
  );
}

/**
 * True when `description` may name a private person, and so must not leave the phone. No list holds every
 * name, so a payee of several words counts as a person unless something marks it as a business.
 */
export function isPaymentToPerson(description: string): boolean {
  if (description.includes('@') || findPersonTerm(description) || hasTransferKeyword(description))
    return true;

  const parsedDescription = parseDescription(description);
  // Only a card number, a phone number or a payment type remains.
  if (!parsedDescription) return true;

  const { nameWords, leadingKeys, trailingKeys } = parsedDescription;
  const name = nameWords.join(' ');
  const nameTokens = tokenizeText(name);
  const isCardPurchase = leadingKeys.some((key) => CARD_WORDS.has(key) || isBusinessWord(key));
  if (isCardPurchase || nameTokens.some(isBusinessWord) || TRAILING_LEGAL_FORMS.has(trailingKeys[0] ?? '')) {
    return false;
  }
  if (nameTokens.some((token) => GIVEN_NAMES.has(token) || SLAVIC_SURNAME_PATTERN.test(token))) return true;
  if (nameWords.length === 1 || suggestMerchantCategory(name)) return false;
  return !BUSINESS_SIGN_PATTERN.test(description) && !STORE_DETAIL_PATTERN.test(trailingKeys.at(-1) ?? '');
}
