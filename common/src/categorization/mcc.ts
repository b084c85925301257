import type { CategoryKey } from '../categories';

/** An ISO 18245 merchant category code, as a number or as its digits. */
type Mcc = number | string;

const CASH_WITHDRAWAL_CODES = new Set([6010, 6011]);
const MONEY_TRANSFER_CODES = new Set([
  4829, 6531, 6532, 6533, 6534, 6535, 6536, 6537, 6538, 6539, 6540, 6611,
]);

/** Codes and inclusive ranges by category. A later line overrides an earlier one. */
const CODE_RANGES: [CategoryKey, string][] = [
  ['shopping', '5044-5046 5094 5111 5131-5139 5192-5193 5262 5300-5399 5611-5699 5732-5735 5931-5973'],
  ['shopping', '5978 5992-5994 5997-5999 7251 7296 7622 7631'],
  ['groceries', '5300 5411 5422 5441 5451 5462 5499 5715 5921'],
  ['eatingOut', '5811-5814'],
  ['transport', '4011 4111-4112 4121 4131 4784 4789 5013 5172 5511 5521 5531-5533 5541-5542 5552 5571'],
  ['transport', '5983 7511 7523 7531-7549'],
  ['housing', '1520 1711 1731 1740 1750 1761 1771 1799 4225 6513'],
  ['utilities', '4812-4816 4821 4899-4900'],
  ['household', '0742 0780 5021 5039 5072 5074 5198 5200 5211 5231 5251 5261 5712-5714 5718-5719 5722'],
  ['household', '5950 5995-5996 7210-7211 7216-7217 7342 7349 7623 7629 7641'],
  ['health', '4119 5047 5122 5912 5975-5976 7997 8011-8099'],
  ['personalCare', '5698 5977 7230 7297-7298'],
  ['entertainment', '5816 7800-7802 7829 7832 7841 7911 7922 7929 7932-7933 7941 7991-7996 7998-7999'],
  ['subscriptions', '5734 5815 5817-5818 5968 7372'],
  ['travel', '3000-3999 4411 4511 4582 4722-4723 5309 5962 7011-7012 7032-7033 7512-7513 7519'],
  ['education', '8211 8220 8241 8244 8249 8299 8351'],
  ['fees', '9211 9222 9311 9399'],
];

let categoriesByCode: Map<number, CategoryKey> | undefined;

function buildCategoriesByCode(): Map<number, CategoryKey> {
  const categories = new Map<number, CategoryKey>();
  for (const [category, ranges] of CODE_RANGES) {
    for (const range of ranges.split(' ')) {
      const [firstCode = 0, lastCode = firstCode] = range.split('-').map(Number);
      for (let code = firstCode; code <= lastCode; code++) categories.set(code, category);
    }
  }
  return categories;
}

export function getMccCategory(mcc: Mcc): CategoryKey | null {
  categoriesByCode ??= buildCategoriesByCode();
  return categoriesByCode.get(Number(mcc)) ?? null;
}

export function isCashWithdrawalMcc(mcc: Mcc): boolean {
  return CASH_WITHDRAWAL_CODES.has(Number(mcc));
}

/** True for wire transfers, card-to-card payments and top-ups. The payee can be another person. */
export function isMoneyTransferMcc(mcc: Mcc): boolean {
  return MONEY_TRANSFER_CODES.has(Number(mcc));
}
