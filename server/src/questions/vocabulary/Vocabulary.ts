import type { PeriodUnit } from '@tallyroll/common/api/ask';
import type { CategoryKey } from '@tallyroll/common/categories';

/**
 * Phrases separated by commas. `(a|b)` gives alternatives, which may be empty, and a final `*` matches any
 * word ending. Letter case and accents are ignored. The longest phrase wins, and it has every role that lists it.
 */
export type Phrases = string;

export interface SyntaxPhrases {
  /** Words that do not change the query. */
  filler: Phrases;
  /** Articles and possessives. */
  article: Phrases;
  conjunction: Phrases;
  /** Introduces a merchant: "at". */
  merchantPreposition: Phrases;
  /** Introduces a category or an item: "on". */
  topicPreposition: Phrases;
  /** Joins the words of one term: "de" in "aceite de oliva". */
  link: Phrases;
  /** Negations, comparisons, thresholds and topics that a query cannot express. */
  unsupported: Phrases;
}

export interface SpendingPhrases {
  spendVerb: Phrases;
  buyVerb: Phrases;
  costVerb: Phrases;
  visitVerb: Phrases;
  /** Names food as a noun, and eating out beside a `visitVerb`. */
  mealVerb?: Phrases;
  /** Money as a whole: "spending". */
  spendingNoun: Phrases;
  /** Single transactions: "purchases". */
  purchaseNoun: Phrases;
  /** A purchase beside a filter ("Uber rides"), and the filter itself otherwise ("How much on rides?"). */
  occasionNoun: Phrases;
}

export interface AggregatePhrases {
  howMuch: Phrases;
  /** Turns `howMuch` into a count, in languages with one word for "how much" and "how many". */
  countedNoun?: Phrases;
  sum: Phrases;
  count: Phrases;
  average: Phrases;
  max: Phrases;
  min: Phrases;
  list: Phrases;
  /** The newest transactions: "last time". */
  latest: Phrases;
}

export interface GroupingPhrases {
  most: Phrases;
  least: Phrases;
  mostOften: Phrases;
  what: Phrases;
  where: Phrases;
  /** Selects or splits by the noun that follows: "which", "by". */
  selector: Phrases;
  /** Asks for categories without naming them: "on what", "breakdown". */
  breakdown: Phrases;
  categoryNoun: Phrases;
  merchantNoun: Phrases;
}

export interface PeriodPhrases {
  current: Phrases;
  /** The calendar unit before the current one: "last month". */
  previous: Phrases;
  /** A span that ends today: "the past month". */
  trailing: Phrases;
  /** The calendar unit before the previous one. */
  penultimate: Phrases;
  ago: Phrases;
  /** Marks a unit or modifier as plural, which is too vague without a count. */
  plural: Phrases;
  /** Precedes the unit of an average: "per". */
  per: Phrases;
  since: Phrases;
  /** Opens a range, but alone can also mean "in". */
  from: Phrases;
  between: Phrases;
  /** Closes a range, but alone has another meaning. */
  rangeEnd: Phrases;
  until: Phrases;
  before: Phrases;
  after: Phrases;
  startOf: Phrases;
  endOf: Phrases;
  /** "So far", "onwards". */
  toDate: Phrases;
}

export type Role = keyof (SyntaxPhrases &
  SpendingPhrases &
  AggregatePhrases &
  GroupingPhrases &
  PeriodPhrases);

export interface Vocabulary {
  /** True where a capital letter does not mark a name. */
  capitalizesNouns?: boolean;
  /** True where 3/4 can be read as either 3 April or March 4. */
  hasAmbiguousDateOrder?: boolean;
  /** Words that end a compound noun and are split from it, without accents. */
  compoundHeads?: readonly string[];
  roles: SyntaxPhrases & SpendingPhrases & AggregatePhrases & GroupingPhrases & PeriodPhrases;
  /** A phrase that is also a spending noun or a verb names its category only after a `topicPreposition`. */
  categories: Record<CategoryKey, Phrases>;
  /**
   * Services, bills and venues that select their whole category. A bank row names "Shell" but not "petrol",
   * so they would match nothing as item terms.
   */
  services: Partial<Record<CategoryKey, Phrases>>;
  units: Record<PeriodUnit | 'fortnight' | 'halfYear', Phrases>;
  /** "Daily", "weekly", "monthly" and "yearly". */
  frequencies: [day: Phrases, week: Phrases, month: Phrases, year: Phrases];
  relativeDays: [today: Phrases, yesterday: Phrases, dayBeforeYesterday: Phrases];
  /** Single words for a year, such as Ukrainian "торік". */
  relativeYears?: [thisYear: Phrases, lastYear: Phrases];
  relativeMonths?: [thisMonth: Phrases, lastMonth: Phrases];
  /** Monday first. */
  weekdays: readonly Phrases[];
  /** The seasons that start in March, June, September and December. */
  seasons: readonly Phrases[];
  numbers: Record<number, Phrases>;
  ordinals: Record<number, Phrases>;
}
