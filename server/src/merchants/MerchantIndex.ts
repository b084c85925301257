import type { CategoryKey } from '@tallyroll/common/categories';
import type { Language } from '@tallyroll/common/languages';

export interface Brand {
  name: string;
  category: CategoryKey | null;
  /** Upper-case ISO 3166-1 alpha-2 codes. Empty for a brand that trades worldwide or across a region. */
  countryCodes: string[];
  /** Other spellings of `name`. */
  aliases?: string[];
}

/**
 * - `exact`: the text is the brand, apart from legal forms, greetings and numbers.
 * - `partial`: the brand stands among other words.
 * - `fuzzy`: the text differs from the brand by one character.
 */
export type MatchQuality = 'exact' | 'partial' | 'fuzzy';

export interface BrandMatch extends Omit<Brand, 'aliases'> {
  quality: MatchQuality;
}

/** Hints about the origin of the text. A brand from other countries then matches only exactly. */
export interface FindBrandOptions {
  countryCode?: string | null;
  language?: Language | null;
}

export interface MerchantIndex {
  /** Finds the brand in a receipt header line or a bank description. */
  findBrand(text: string, options?: FindBrandOptions): BrandMatch | null;
}
