import { expect, it } from 'vitest';

import { createDevicePaymentQueue } from './createDevicePaymentQueue';

const toJson = (id, paidAt) => JSON.stringify({ id, paidAt, merchant: '', amountText: '', cardName: '' });

it('lists payments oldest first across time zones', async () => {
  const readPayments = async () => [
    toJson('later', '2026-03-10T08:00:00-05:00'),
    toJson('earlier', '2026-03-10T12:00:00Z'),
  ];
  const payments = await createDevicePaymentQueue({ readPayments }).listPayments();
  expect(payments.map(({ id }) => id)).toEqual(['earlier', 'later']);
});

it('is empty without the native module', async () => {
  expect(await createDevicePaymentQueue(null).listPayments()).toEqual([]);
});
