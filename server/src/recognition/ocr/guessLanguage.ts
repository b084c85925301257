import type { Language } from '@tallyroll/common/languages';
import { tokenizeText } from '@tallyroll/common/text';

/**
 * Frequent receipt words, folded, that belong to one language. They select a Tesseract model and a spelling.
 * Latin words have at least three letters, as misread Cyrillic text would match shorter ones.
 */
const KEYWORDS: Record<Language, string> = {
  en: 'the you your thank thanks for and change cash tax vat card receipt please store balance due items with our sale amount tip',
  de: 'summe mwst ust brutto netto steuer ruckgeld fur ihren ihr einkauf dank vielen und sie wir datum uhrzeit betrag kasse beleg uhr der die gmbh',
  fr: 'tva ttc merci votre visite carte bancaire montant especes rendu caisse vous les siret bientot payer',
  es: 'gracias tarjeta efectivo cambio importe fecha factura los las cuota imponible cif cuit caja articulos vuelto',
  pt: 'obrigado cartao troco fatura contribuinte cnpj cpf nao dos pagamento dinheiro loja desconto tributos preco atcud',
  it: 'totale complessivo cui contante contanti resto grazie importo pagato commerciale prezzo sconto scontrino arrivederci',
  ru: 'итог итого инн ндс скидка кассир ккт фнс сдача всего руб сумма спасибо приход продажа смена фп фд ооо',
  uk: 'сума пдв фіскальнии грн знижка готівка решта сплати картка дякуємо тов пн касир безготівкова вул',
};

const LANGUAGE_BY_KEYWORD = new Map(
  Object.entries(KEYWORDS).flatMap(([language, words]) =>
    words.split(' ').map((word) => [word, language as Language]),
  ),
);

export interface LanguageGuess {
  /** English if `text` has no keyword. */
  language: Language;
  /** How many more distinct keywords `text` has in `language` than in any other. */
  margin: number;
}

export function guessLanguage(text: string): LanguageGuess {
  const counts = new Map<Language, number>([['en', 0]]);
  for (const word of new Set(tokenizeText(text))) {
    const language = LANGUAGE_BY_KEYWORD.get(word);
    if (language) counts.set(language, (counts.get(language) ?? 0) + 1);
  }
  const [best, runnerUp] = [...counts].sort((left, right) => right[1] - left[1]);
  return { language: best![0], margin: best![1] - (runnerUp?.[1] ?? 0) };
}
