import { countDaysBetween, getEarlierDate, getLaterDate } from './calendarDates';
import { getNewestDate } from './coverage';
import { RATE_SOURCES, type RateCoverage, type RateSource } from './RateReader';

/** The currencies through which a rate crosses from one source to the other, in order of preference. */
const BRIDGE_CURRENCIES = ['EUR', 'USD'];
/** A currency that is missing from its source's newest days for longer than this is discontinued. */
const MAX_PUBLICATION_GAP_DAYS = 7;

export interface ConversionStep {
  source: RateSource;
  from: string;
  to: string;
}

export interface ConversionPath {
  steps: ConversionStep[];
  firstDate: string;
  /** Null while every currency of the path is still published. */
  lastDate: string | null;
  /** The newest day that every source of the path has loaded. */
  loadedThrough: string;
}

/** Returns, by currency, the paths that convert it to `base`, in order of preference. */
export function findConversionPaths(
  coverage: readonly RateCoverage[],
  base: string,
): Map<string, ConversionPath[]> {
  const coverageByKey = new Map(coverage.map((entry) => [entry.source + entry.currency, entry]));
  const newestDateBySource = new Map(
    RATE_SOURCES.map((source) => [
      source,
      getNewestDate(coverage.filter((entry) => entry.source === source)),
    ]),
  );
  const getLoadedThrough = ({ source }: RateCoverage) => newestDateBySource.get(source)!;

  function createPath(steps: ConversionStep[]): ConversionPath | null {
    const entries = steps.flatMap(({ source, from, to }) => [
      coverageByKey.get(source + from),
      coverageByKey.get(source + to),
    ]);
    if (!entries.every((entry) => entry !== undefined)) return null;
    const discontinuationDates = entries
      .filter((entry) => countDaysBetween(entry.lastDate, getLoadedThrough(entry)) > MAX_PUBLICATION_GAP_DAYS)
      .map(({ lastDate }) => lastDate);
    return {
      steps,
      firstDate: entries.map(({ firstDate }) => firstDate).reduce(getLaterDate),
      lastDate: discontinuationDates.length > 0 ? discontinuationDates.reduce(getEarlierDate) : null,
      loadedThrough: entries.map(getLoadedThrough).reduce(getEarlierDate),
    };
  }

  const pathsByCurrency = new Map<string, ConversionPath[]>();
  for (const currency of new Set(coverage.map((entry) => entry.currency))) {
    const paths = listCandidateSteps(currency, base).flatMap((steps) => createPath(steps) ?? []);
    if (currency !== base && paths.length > 0) pathsByCurrency.set(currency, paths);
  }
  return pathsByCurrency;
}

function listCandidateSteps(from: string, to: string): ConversionStep[][] {
  const directSteps = RATE_SOURCES.map((source) => [{ source, from, to }]);
  const bridges = BRIDGE_CURRENCIES.filter((bridge) => bridge !== from && bridge !== to);
  const bridgedSteps = bridges.flatMap((bridge) =>
    RATE_SOURCES.flatMap((firstSource) =>
      RATE_SOURCES.filter((source) => source !== firstSource).map((secondSource) => [
        { source: firstSource, from, to: bridge },
        { source: secondSource, from: bridge, to },
      ]),
    ),
  );
  return [...directSteps, ...bridgedSteps];
}
