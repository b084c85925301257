import type { CategoryKey } from '@tallyroll/common/categories';
import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';
import { readFileSync } from 'node:fs';

import { createMerchantIndex } from './createMerchantIndex';
import type { Brand, MerchantIndex } from './MerchantIndex';
import { CATEGORIES_BY_PLACE_TYPE } from './placeTypes';

interface IndexItem {
  locationSet: { include?: unknown[] };
  matchNames?: string[];
  tags: Record<string, string | undefined>;
}

/** Items by a path such as "brands/shop/supermarket". */
type ItemsByPath = Record<string, { items: IndexItem[] }>;

interface BrandEntry {
  name: string;
  category: CategoryKey;
  item: IndexItem;
}

const NAME_TAG_PATTERN = /^(brand|name|official_name)(:(en|uk|ru|es|pt|de|fr|it))?$/;
/** Matches "de", "gb-eng" and "us-ca.geojson". Other locations are regions, such as "001" for the world. */
const COUNTRY_LOCATION_PATTERN = /^(?!eu$)[a-z]{2}(-|$)/;
const COUNTRY_CODES_BY_LOCATION: Record<string, string> = { conus: 'US', fx: 'FR', uk: 'GB' };

/** Reads the file without `require`, whose cache would retain all 12 MB of it. */
function readItemsByPath(): ItemsByPath {
  const path = require.resolve('name-suggestion-index/dist/json/nsi.min.json');
  return (JSON.parse(readFileSync(path, 'utf8')) as { nsi: ItemsByPath }).nsi;
}

/** Returns the entries of each brand, which has one for each place type and market, in order of precedence. */
function groupEntries(itemsByPath: ItemsByPath): BrandEntry[][] {
  const brandPaths = Object.keys(itemsByPath).filter((path) => path.startsWith('brands/'));
  const entriesByBrand = new Map<string, BrandEntry[]>();
  for (const [placeType, category] of CATEGORIES_BY_PLACE_TYPE) {
    const paths = brandPaths.filter((path) => path.endsWith(`/${placeType}`));
    for (const item of paths.flatMap((path) => itemsByPath[path]!.items)) {
      const name = item.tags.brand ?? item.tags.name;
      if (!name) continue;
      const brandId = `${name}|${item.tags['brand:wikidata']}`;
      entriesByBrand.set(brandId, [...(entriesByBrand.get(brandId) ?? []), { name, category, item }]);
    }
  }
  return [...entriesByBrand.values()];
}

function getCountryCode(location: unknown): string | null {
  if (typeof location !== 'string') return null;
  const isCountry = COUNTRY_LOCATION_PATTERN.test(location);
  return COUNTRY_CODES_BY_LOCATION[location] ?? (isCountry ? location.slice(0, 2).toUpperCase() : null);
}

function getNames({ tags, matchNames = [] }: IndexItem): string[] {
  const nameTags = Object.keys(tags).filter((tag) => NAME_TAG_PATTERN.test(tag));
  return [...nameTags.map((tag) => tags[tag]!), ...matchNames];
}

function createBrand(entries: BrandEntry[]): Brand {
  const { name, category } = entries[0]!;
  const hasSeveralCategories = entries.some((entry) => entry.category !== category);
  const countryCodes = entries.flatMap(({ item }) => item.locationSet.include ?? []).map(getCountryCode);
  return {
    name,
    category: (hasSeveralCategories ? suggestMerchantCategory(name) : null) ?? category,
    countryCodes: countryCodes.every((code) => code !== null) ? [...new Set(countryCodes)] : [],
    aliases: [...new Set(entries.flatMap(({ item }) => getNames(item)))].filter((alias) => alias !== name),
  };
}

/** Builds the index from name-suggestion-index. It blocks while it reads, so call it once, at start-up. */
export function loadMerchantIndex(): MerchantIndex {
  return createMerchantIndex(groupEntries(readItemsByPath()).map(createBrand));
}
