/** The European Central Bank and the National Bank of Ukraine, in order of preference. */
export const RATE_SOURCES = ['ecb', 'nbu'] as const;
export type RateSource = (typeof RATE_SOURCES)[number];

export interface DailyRates {
  source: RateSource;
  date: string;
  /** By currency: units per euro for `ecb`, hryvnias per unit for `nbu`. The bank's own currency is 1. */
  rates: Record<string, number>;
}

/** The first and last loaded day on which `source` published `currency`. */
export interface RateCoverage {
  source: RateSource;
  currency: string;
  firstDate: string;
  lastDate: string;
}

export interface RateReader {
  getCoverage(): Promise<RateCoverage[]>;
  /** Both dates are inclusive. The result is ordered by date. */
  getDailyRates(startDate: string, endDate: string): Promise<DailyRates[]>;
}
