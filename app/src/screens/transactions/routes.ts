import { MissingRatesScreen } from './MissingRatesScreen';
import { TransactionDetailScreen } from './TransactionDetailScreen';
import { TransactionFormScreen } from './TransactionFormScreen';
import { TransactionListScreen } from './TransactionListScreen';
import type { TransactionFilter } from '../../domain/ledger/transactionFilter';

export type TransactionsParamList = {
  /** Without `transactionId` it is the manual entry form. */
  TransactionForm: { transactionId: string } | undefined;
  TransactionDetail: { transactionId: string };
  /** The transactions behind a figure. */
  TransactionList: { title: string; filter: TransactionFilter };
  /** The transactions whose rate is pending. */
  MissingRates: undefined;
};

export const transactionsScreens = {
  TransactionForm: TransactionFormScreen,
  TransactionDetail: TransactionDetailScreen,
  TransactionList: TransactionListScreen,
  MissingRates: MissingRatesScreen,
};
