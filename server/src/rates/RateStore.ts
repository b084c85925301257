import { computeCoverage } from './coverage';
import type { DailyRates, RateCoverage, RateReader } from './RateReader';
import type { Database } from '../database/Database';

export class RateStore implements RateReader {
  constructor(private readonly database: Database) {}

  getCoverage(): Promise<RateCoverage[]> {
    return this.database.query(
      `SELECT source, currency, to_char(first_date, 'YYYY-MM-DD') AS "firstDate",
         to_char(last_date, 'YYYY-MM-DD') AS "lastDate"
       FROM rate_coverage ORDER BY currency`,
    );
  }

  getDailyRates(startDate: string, endDate: string): Promise<DailyRates[]> {
    return this.database.query(
      `SELECT source, to_char(date, 'YYYY-MM-DD') AS date, rates FROM daily_rates
       WHERE date BETWEEN $1 AND $2 ORDER BY daily_rates.date`,
      [startDate, endDate],
    );
  }

  /** Merges `days` into the stored rates in one transaction. Returns the count of new or changed days. */
  saveDailyRates(days: readonly DailyRates[]): Promise<number> {
    const daysJson = JSON.stringify(mergeDays(days));
    const coverageJson = JSON.stringify(computeCoverage(days));
    return this.database.runTransaction(async (transaction) => {
      // Two imports could deadlock on row locks. This mode does not block readers.
      await transaction.query('LOCK TABLE daily_rates IN EXCLUSIVE MODE');
      const changedRows = await transaction.query(
        `INSERT INTO daily_rates AS stored (source, date, rates)
         SELECT * FROM json_to_recordset($1) AS day (source text, date date, rates jsonb)
         ON CONFLICT (date, source) DO UPDATE SET rates = stored.rates || excluded.rates
           WHERE NOT stored.rates @> excluded.rates
         RETURNING 1`,
        [daysJson],
      );
      await transaction.query(
        `INSERT INTO rate_coverage AS stored (source, currency, first_date, last_date)
         SELECT * FROM json_to_recordset($1)
           AS coverage (source text, currency text, "firstDate" date, "lastDate" date)
         ON CONFLICT (source, currency) DO UPDATE SET
           first_date = least(stored.first_date, excluded.first_date),
           last_date = greatest(stored.last_date, excluded.last_date)`,
        [coverageJson],
      );
      return changedRows.length;
    });
  }
}

/** One INSERT cannot update a row twice, so entries for one source and date are merged. The later one wins. */
function mergeDays(days: readonly DailyRates[]): DailyRates[] {
  const dayByKey = new Map<string, DailyRates>();
  for (const day of days) {
    const key = day.source + day.date;
    const previousDay = dayByKey.get(key);
    dayByKey.set(key, previousDay ? { ...day, rates: { ...previousDay.rates, ...day.rates } } : day);
  }
  return [...dayByKey.values()];
}
