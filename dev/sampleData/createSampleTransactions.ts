import { convertAmount, sumAmounts } from '@tallyroll/common/money';

import { EVERYDAY_PURCHASES, GROCERY_STORES, MONTHLY_PAYMENTS, PRODUCTS } from './samplePurchases';
import { type CalendarDate, getDayNumber, shiftDate } from '../../app/src/domain/calendar/calendarDates';
import {
  createTransaction,
  type ReceiptDetails,
  type Transaction,
} from '../../app/src/domain/ledger/transaction';

const USD_RATE = '0.9181';

/** Returns a seeded generator of numbers from 0 to 1, so that the sample is the same on every run. */
function createRandom(): () => number {
  let seed = 20_240_315;
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function createReceipt(id: string, random: () => number): ReceiptDetails {
  const items = PRODUCTS.filter((_, index) => index === 0 || random() < 0.5).map(
    ({ name, price, categoryId }, index) => {
      const quantity = random() < 0.25 ? 2 : 1;
      const discount = random() < 0.2 ? Math.round(price * 0.2) : 0;
      const unitPrice = (price / 100).toFixed(2);
      const total = price * quantity - discount;
      return {
        id: `${id}-${index}`,
        name,
        qty: String(quantity),
        unitPrice,
        discount,
        total,
        categoryId,
        confidence: 1,
      };
    },
  );
  const total = sumAmounts(items.map((item) => item.total));
  return { currency: 'EUR', total, items, receiptDiscount: 0, addedTax: 0, otherCharges: 0 };
}

function createDayTransactions(date: CalendarDate, idPrefix: string, random: () => number): Transaction[] {
  const fields = { date, accountId: 'visa', currency: 'EUR' };
  const transactions = EVERYDAY_PURCHASES.filter(({ probability }) => random() < probability).map(
    ({ source, probability, maxAmount, ...purchase }, index) => {
      const amount = -Math.round((maxAmount * (0.3 + 0.7 * random())) / 10) * 10;
      return createTransaction(source, {
        ...fields,
        ...purchase,
        id: `${idPrefix}-everyday-${index}`,
        amount,
      });
    },
  );
  if (getDayNumber(date) % 3 === 0) {
    const id = `${idPrefix}-receipt`;
    const receipt = createReceipt(id, random);
    const merchant = GROCERY_STORES[Math.floor(random() * GROCERY_STORES.length)]!;
    transactions.push(
      createTransaction('receipt', {
        ...fields,
        id,
        merchant,
        amount: -receipt.total,
        categoryId: 'groceries',
        receipt,
      }),
    );
  }
  return transactions;
}

function createMonthlyTransactions(date: CalendarDate): Transaction[] {
  return MONTHLY_PAYMENTS.filter(({ dayOfMonth }) => dayOfMonth === Number(date.slice(8))).map(
    ({ dayOfMonth, ...payment }) =>
      createTransaction('statement', {
        ...payment,
        id: `${date}-${payment.merchant}`,
        date,
        accountId: 'checking',
        currency: 'EUR',
      }),
  );
}

function convertToEuros(transaction: Transaction): Transaction {
  const { amount, currency, date } = transaction;
  const createdAt = `${date}T12:00:00.000Z`;
  if (currency === 'EUR') return { ...transaction, createdAt, baseAmount: amount };
  const baseAmount = convertAmount(amount, currency, 'EUR', USD_RATE);
  return { ...transaction, createdAt, baseAmount, fxRate: USD_RATE, fxDate: date };
}

/** Returns invented spending for `dayCount` days up to `today`: about 2.5 × `density` transactions a day. */
export function createSampleTransactions(today: CalendarDate, dayCount: number, density = 1): Transaction[] {
  const random = createRandom();
  const dates = Array.from({ length: dayCount }, (_, index) => shiftDate(today, -index));
  return dates
    .flatMap((date) => [
      ...createMonthlyTransactions(date),
      ...Array.from({ length: density }, (_, index) =>
        createDayTransactions(date, `${date}-${index}`, random),
      ).flat(),
    ])
    .map(convertToEuros);
}
