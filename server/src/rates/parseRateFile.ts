import { calendarDateSchema, currencyCodeSchema } from '@tallyroll/common/api/primitives';
import { format, isValid, parse } from 'date-fns';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { z } from 'zod';

import { addCalendarDays, getUtcToday } from './calendarDates';
import type { DailyRates } from './RateReader';

export const MAX_RATE_FILE_BYTES = 64 * 1024 * 1024;
const EARLIEST_DATE = '1990-01-01';
/** The NBU publishes a few days ahead. A later date would mark every day before it as loaded. */
const MAX_DAYS_AHEAD = 7;
const ZIP_SIGNATURE = Buffer.from('PK');

const ecbHeaderSchema = z.tuple([z.literal('Date'), currencyCodeSchema], currencyCodeSchema);
const nbuRecordsSchema = z.array(
  z.object({
    cc: currencyCodeSchema,
    rate: z.number().positive(),
    exchangedate: z.string().regex(/^\d{2}\.\d{2}\.\d{4}$/),
  }),
);

/** Parses ECB CSV, plain or zipped, or NBU JSON. Throws unless the whole file is valid and holds a rate. */
export function parseRateFile(bytes: Buffer): DailyRates[] {
  const isZip = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const text = new TextDecoder().decode(isZip ? extractCsvFile(bytes) : bytes).trim();
  const days = text.startsWith('[') ? parseNbuJson(text) : parseEcbCsv(text);
  if (days.length === 0) throw new Error('The file holds no rates.');

  const latestDate = addCalendarDays(getUtcToday(), MAX_DAYS_AHEAD);
  for (const { date } of days) {
    if (!calendarDateSchema.safeParse(date).success || date < EARLIEST_DATE || date > latestDate) {
      throw new Error(`"${date}" is not a date from ${EARLIEST_DATE} to ${latestDate}.`);
    }
  }
  return days;
}

function extractCsvFile(zipBytes: Buffer): Uint8Array {
  let fileCount = 0;
  const files = unzipSync(zipBytes, {
    filter: ({ name, originalSize }) =>
      name.endsWith('.csv') && ++fileCount === 1 && originalSize <= MAX_RATE_FILE_BYTES,
  });
  const [file] = Object.values(files);
  if (!file || fileCount > 1) {
    throw new Error(`The archive must hold one .csv file of at most ${MAX_RATE_FILE_BYTES} bytes.`);
  }
  return file;
}

function parseEcbCsv(text: string): DailyRates[] {
  const [header = [], ...rows] = Papa.parse<string[]>(text, {
    delimiter: ',',
    skipEmptyLines: true,
    transform: (cell) => cell.trim(),
  }).data;
  // Each line ends with a comma, which gives an unnamed last column.
  const parsedHeader = ecbHeaderSchema.safeParse(header.at(-1) === '' ? header.slice(0, -1) : header);
  if (!parsedHeader.success) {
    throw new Error('Expected ECB CSV with the header "Date,USD,…", or a JSON array of NBU rates.');
  }
  const [, ...currencies] = parsedHeader.data;

  return rows.map((cells, rowIndex) => {
    const rowNumber = rowIndex + 2;
    if (cells.length !== header.length) {
      throw new Error(`Row ${rowNumber} has ${cells.length} columns; the header has ${header.length}.`);
    }
    const rates: DailyRates['rates'] = { EUR: 1 };
    currencies.forEach((currency, currencyIndex) => {
      const cell = cells[currencyIndex + 1]!;
      if (cell === 'N/A') return;
      if (!/^\d{1,12}(\.\d+)?$/.test(cell) || Number(cell) === 0) {
        throw new Error(`Row ${rowNumber}: the ${currency} rate "${cell}" is not a positive decimal.`);
      }
      rates[currency] = Number(cell);
    });
    return { source: 'ecb', date: normalizeEcbDate(cells[0]!), rates };
  });
}

/** The history file writes 2024-03-15, and the one-day file 15 March 2024. */
function normalizeEcbDate(text: string): string {
  if (!text.includes(' ')) return text;
  const date = parse(text, 'd MMMM yyyy', new Date());
  return isValid(date) ? format(date, 'yyyy-MM-dd') : text;
}

function parseNbuJson(text: string): DailyRates[] {
  const result = nbuRecordsSchema.safeParse(JSON.parse(text));
  if (!result.success) {
    const { path, message } = result.error.issues[0]!;
    throw new Error(`Invalid NBU record at ${z.core.toDotPath(path)}: ${message}`);
  }
  const dayByDate = new Map<string, DailyRates>();
  for (const { cc: currency, rate, exchangedate } of result.data) {
    const date = exchangedate.split('.').reverse().join('-');
    const day = dayByDate.get(date) ?? { source: 'nbu', date, rates: { UAH: 1 } };
    day.rates[currency] = rate;
    dayByDate.set(date, day);
  }
  return [...dayByDate.values()];
}
