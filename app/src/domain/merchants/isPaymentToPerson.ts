import {
  CONNECTOR_WORDS,
  NAME_PREPOSITIONS,
  PURCHASE_WORDS,
} from '@tallyroll/common/categorization/paymentWords';
import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';
import { createTermMatcher } from '@tallyroll/common/categorization/termMatcher';
import { tokenizeText } from '@tallyroll/common/text';

import { hasTransferKeyword } from './descriptionKeywords';
import {
  BUSINESS_WORDS,
  DESCRIPTOR_WORDS,
  GIVEN_NAMES,
  LEADING_LEGAL_FORMS,
  TRAILING_LEGAL_FORMS,
} from './merchantWords';
import { type ParsedDescription, parseDescription } from './parseDescription';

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

/** A web domain or the prefix of a card terminal. */
const BUSINESS_SIGN_PATTERN = /\.(?:com|net|org|io)\b|\b(?:sq|tst|sumup|zettle) ?[*_]/i;
/** Private sellers appear under a one-word account name after these wallets. */
const WALLET_PATTERN = /paypal|mercado ?pago|picpay/i;
const SLAVIC_SURNAME_PATTERN = /.{3}(?:ов|ев|ова|ева|енко|чук|вич|вна)$/;
/** A store number or a state code, which card terminals print after the merchant. A year is neither. */
const STORE_DETAIL_PATTERN = /^(?!20\d\d$)#?\d{3,5}$|^[a-z]{2}$/;
const CARD_WORDS = new Set(['card', 'carte', 'tarjeta', 'cartao', 'carta']);
const BUSINESS_WORD_SETS = [BUSINESS_WORDS, DESCRIPTOR_WORDS, LEADING_LEGAL_FORMS, TRAILING_LEGAL_FORMS];

const isPurchaseWord = (token: string) => PURCHASE_WORDS.has(token) || CARD_WORDS.has(token);
const isBusinessWord = (token: string) => BUSINESS_WORD_SETS.some((words) => words.has(token));
const isPersonalName = (token: string) => GIVEN_NAMES.has(token) || SLAVIC_SURNAME_PATTERN.test(token);

function isBusiness(
  description: string,
  { nameWords, leadingKeys, trailingKeys }: ParsedDescription,
): boolean {
  const name = nameWords.join(' ');
  const hasLegalForm =
    LEADING_LEGAL_FORMS.has(leadingKeys.at(-1) ?? '') || TRAILING_LEGAL_FORMS.has(trailingKeys[0] ?? '');
  if (hasLegalForm || tokenizeText(name).some(isBusinessWord) || suggestMerchantCategory(name)) return true;
  if (BUSINESS_SIGN_PATTERN.test(description) || STORE_DETAIL_PATTERN.test(trailingKeys.at(-1) ?? ''))
    return true;

  const hasRecipient = NAME_PREPOSITIONS.has(leadingKeys.at(-1) ?? '') || WALLET_PATTERN.test(description);
  return nameWords.length === 1 && !name.includes('.') && !hasRecipient;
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

  if (parsedDescription.leadingKeys.some(isPurchaseWord)) return false;
  const hasPersonalName = tokenizeText(description).some(
    (token) => !CONNECTOR_WORDS.has(token) && isPersonalName(token),
  );
  return hasPersonalName || !isBusiness(description, parsedDescription);
}
