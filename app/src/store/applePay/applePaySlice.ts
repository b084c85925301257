import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type QueuedPayment, queuedPaymentSchema } from '../../domain/applePay/payment';
import { accountDeleted } from '../accounts/accountsSlice';
import { saveEntity } from '../saveEntity';

/** A null `accountId` falls back to the next choice: from the card to Apple Pay's account to the default. */
const cardSchema = z.object({ name: z.string(), accountId: z.string().nullable() });
export type WalletCard = z.infer<typeof cardSchema>;

export const applePayStateSchema = z.object({
  accountId: z.string().nullable(),
  /** Every card that a payment has named. */
  cards: z.array(cardSchema),
  /** Payments whose amount or currency the user has to supply. */
  pendingPayments: z.array(queuedPaymentSchema),
  lastPayment: queuedPaymentSchema.nullable(),
  /** Payments that are stored here but may still be in the queue, if the app ended before removing them. */
  receivedPaymentIds: z.array(z.string()),
  /** Transactions that wait for the server's category suggestion. */
  uncategorizedTransactionIds: z.array(z.string()),
});

const initialState: z.infer<typeof applePayStateSchema> = {
  accountId: null,
  cards: [],
  pendingPayments: [],
  lastPayment: null,
  receivedPaymentIds: [],
  uncategorizedTransactionIds: [],
};

export const applePaySlice = createSlice({
  name: 'applePay',
  initialState,
  reducers: {
    /** The payload is the whole queue, oldest first. */
    paymentsReceived(state, { payload: payments }: PayloadAction<QueuedPayment[]>) {
      state.receivedPaymentIds = payments.map(({ id }) => id);
      state.lastPayment = payments.at(-1) ?? state.lastPayment;
      for (const { cardName } of payments) {
        const isKnownCard = state.cards.some(({ name }) => name === cardName);
        if (cardName && !isKnownCard) state.cards.push({ name: cardName, accountId: null });
      }
    },
    pendingPaymentAdded(state, { payload: payment }: PayloadAction<QueuedPayment>) {
      state.pendingPayments = saveEntity(state.pendingPayments, payment);
    },
    pendingPaymentRemoved(state, { payload: paymentId }: PayloadAction<string>) {
      state.pendingPayments = state.pendingPayments.filter(({ id }) => id !== paymentId);
    },
    applePayAccountChanged(state, { payload: accountId }: PayloadAction<string>) {
      state.accountId = accountId;
    },
    cardMapped(state, { payload }: PayloadAction<WalletCard>) {
      state.cards = state.cards.map((card) => (card.name === payload.name ? payload : card));
    },
    categoryRequested(state, { payload: transactionId }: PayloadAction<string>) {
      state.uncategorizedTransactionIds.push(transactionId);
    },
    categoryRequestsSettled(state, { payload: settledIds }: PayloadAction<string[]>) {
      state.uncategorizedTransactionIds = state.uncategorizedTransactionIds.filter(
        (id) => !settledIds.includes(id),
      );
    },
  },
  extraReducers: (builder) => {
    builder.addCase(accountDeleted, (state, { payload }) => {
      for (const choice of [state, ...state.cards]) {
        if (choice.accountId === payload.accountId) choice.accountId = payload.replacementId;
      }
    });
  },
  selectors: {
    selectApplePay: (state) => state,
    selectPendingPayments: ({ pendingPayments }) => pendingPayments,
  },
});

export const {
  paymentsReceived,
  pendingPaymentAdded,
  pendingPaymentRemoved,
  applePayAccountChanged,
  cardMapped,
  categoryRequested,
  categoryRequestsSettled,
} = applePaySlice.actions;
export const { selectApplePay, selectPendingPayments } = applePaySlice.selectors;
