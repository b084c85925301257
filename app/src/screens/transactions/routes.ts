import type { TransactionFilter } from '../../domain/ledger/transactionFilter';

export type TransactionsParamList = {
  /** Without `transactionId` it is the manual entry form. */
  TransactionForm: { transactionId: string } | undefined;
  TransactionDetail: { transactionId: string };
  /** The transactions behind a figure. */
  TransactionList: { title: string; filter: TransactionFilter };
};

export const transactionsScreens = {};
