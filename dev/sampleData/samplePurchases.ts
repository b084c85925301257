// Invented spending habits. Amounts are in cents.

export const GROCERY_STORES = ['REWE', 'Lidl', 'Edeka', 'Aldi'];

export const PRODUCTS = [
  { name: 'Whole milk 1 l', price: 129, categoryId: 'groceries' },
  { name: 'Coffee beans 1 kg', price: 1199, categoryId: 'groceries' },
  { name: 'Bananas', price: 146, categoryId: 'groceries' },
  { name: 'Plain yoghurt', price: 79, categoryId: 'groceries' },
  { name: 'Wholemeal bread', price: 275, categoryId: 'groceries' },
  { name: 'Gouda slices', price: 349, categoryId: 'groceries' },
  { name: 'Salmon fillet', price: 749, categoryId: 'groceries' },
  { name: 'Olive oil', price: 899, categoryId: 'groceries' },
  { name: 'Cherry tomatoes', price: 229, categoryId: 'groceries' },
  { name: 'Washing-up liquid', price: 185, categoryId: 'household' },
  { name: 'Kitchen roll', price: 295, categoryId: 'household' },
  { name: 'Toothpaste', price: 245, categoryId: 'personalCare' },
];

export const EVERYDAY_PURCHASES = [
  {
    merchant: 'Coffee Fellows',
    categoryId: 'eatingOut',
    source: 'applepay',
    probability: 0.45,
    maxAmount: 720,
  },
  { merchant: 'BVG', categoryId: 'transport', source: 'applepay', probability: 0.45, maxAmount: 990 },
  {
    merchant: 'Bäckerei Steinecke',
    categoryId: 'groceries',
    source: 'manual',
    probability: 0.3,
    maxAmount: 650,
    accountId: 'cash',
  },
  {
    merchant: 'Trattoria Roma',
    categoryId: 'eatingOut',
    source: 'statement',
    probability: 0.14,
    maxAmount: 5400,
  },
  {
    merchant: 'Blue Bottle',
    categoryId: 'eatingOut',
    source: 'applepay',
    probability: 0.08,
    maxAmount: 1100,
    currency: 'USD',
  },
  {
    merchant: 'Deutsche Bahn',
    categoryId: 'transport',
    source: 'statement',
    probability: 0.07,
    maxAmount: 6900,
  },
  {
    merchant: 'dm-drogerie markt',
    categoryId: 'personalCare',
    source: 'statement',
    probability: 0.1,
    maxAmount: 2400,
  },
  { merchant: 'Amazon', categoryId: 'shopping', source: 'statement', probability: 0.09, maxAmount: 6500 },
  { merchant: 'IKEA', categoryId: 'household', source: 'statement', probability: 0.03, maxAmount: 9500 },
  {
    merchant: 'Linden Apotheke',
    categoryId: 'health',
    source: 'statement',
    probability: 0.04,
    maxAmount: 2600,
  },
  {
    merchant: 'Kino International',
    categoryId: 'entertainment',
    source: 'applepay',
    probability: 0.05,
    maxAmount: 2800,
  },
  {
    merchant: 'Booking.com',
    categoryId: 'travel',
    source: 'statement',
    probability: 0.012,
    maxAmount: 42_000,
  },
] as const;

export const MONTHLY_PAYMENTS = [
  { merchant: 'Netflix', categoryId: 'subscriptions', dayOfMonth: 2, amount: -1399 },
  { merchant: 'To savings', categoryId: 'other', dayOfMonth: 3, amount: -25_000, excludeReason: 'transfer' },
  { merchant: 'Vattenfall', categoryId: 'utilities', dayOfMonth: 5, amount: -6800 },
  {
    merchant: 'ATM Alexanderplatz',
    categoryId: 'other',
    dayOfMonth: 12,
    amount: -10_000,
    excludeReason: 'cash',
  },
  { merchant: 'Spotify', categoryId: 'subscriptions', dayOfMonth: 21, amount: -1199 },
  { merchant: 'Urban Gym', categoryId: 'health', dayOfMonth: 24, amount: -2900 },
  { merchant: 'Salary', categoryId: 'income', dayOfMonth: 27, amount: 285_000 },
] as const;
