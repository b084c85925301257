import { z } from 'zod';

import { ruleSchema } from '../../domain/categorization/rule';
import { accountSchema } from '../../domain/ledger/account';
import { categorySchema, INCOME_CATEGORY_ID, OTHER_CATEGORY_ID } from '../../domain/ledger/category';
import { applyLedgerChange, listTransactions } from '../../domain/ledger/ledger';
import { transactionSchema } from '../../domain/ledger/transaction';
import { applePayStateSchema } from '../applePay/applePaySlice';
import { budgetStateSchema } from '../budget/budgetSlice';
import { correctionsStateSchema } from '../corrections/correctionsSlice';
import { importMappingsStateSchema } from '../importMappings/importMappingsSlice';
import { importsStateSchema } from '../imports/importsSlice';
import { FORMAT_VERSION, migrateState } from '../persistence/migrations';
import { ratesStateSchema } from '../rates/ratesSlice';
import { recurringStateSchema } from '../recurring/recurringSlice';
import type { RootState } from '../rootReducer';
import { settingsStateSchema } from '../settings/settingsSlice';

const FILE_TYPE = 'tallyroll-backup';

export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly code: 'notABackup' | 'newerFormat' | 'corrupt' | 'tooLarge',
    message: string,
  ) {
    super(message);
  }
}

const envelopeSchema = z.object({
  type: z.literal(FILE_TYPE),
  formatVersion: z.int().min(1),
  createdOn: z.iso.date(),
  data: z.looseObject({}),
});

/** It leaves out what belongs to one installation: its id, its scans and the Premium token. */
const backupDataSchema = z.object({
  accounts: z.array(accountSchema).min(1),
  applePay: applePayStateSchema,
  budget: budgetStateSchema,
  categories: z.array(categorySchema),
  corrections: correctionsStateSchema,
  importMappings: importMappingsStateSchema,
  imports: importsStateSchema,
  ledger: z
    .record(z.string(), z.array(transactionSchema))
    .transform((ledger) => applyLedgerChange({}, { added: Object.values(ledger).flat() })),
  rates: ratesStateSchema,
  recurring: recurringStateSchema,
  rules: z.array(ruleSchema),
  settings: settingsStateSchema.pick({
    language: true,
    baseCurrency: true,
    isOnlineCategorizationAllowed: true,
  }),
});
export type BackupData = z.output<typeof backupDataSchema>;

export interface Backup {
  createdOn: string;
  data: BackupData;
}

export function serializeBackup({ premium, runtime, scans, ...state }: RootState): string {
  const data: BackupData = { ...state, settings: backupDataSchema.shape.settings.parse(state.settings) };
  return JSON.stringify({ type: FILE_TYPE, formatVersion: FORMAT_VERSION, createdOn: runtime.today, data });
}

function hasValidReferences({ accounts, categories, ledger, rules }: BackupData): boolean {
  const transactions = listTransactions(ledger);
  const accountIds = new Set(accounts.map(({ id }) => id));
  const categoryIds = new Set(categories.map(({ id }) => id));
  const categorizedEntries = [
    ...transactions,
    ...transactions.flatMap(({ receipt }) => receipt?.items ?? []),
    ...rules,
  ];
  return (
    [transactions, accounts, categories].every(
      (entries) => new Set(entries.map(({ id }) => id)).size === entries.length,
    ) &&
    [OTHER_CATEGORY_ID, INCOME_CATEGORY_ID].every((id) => categoryIds.has(id)) &&
    categories.every(({ parentId }) => parentId === null || categoryIds.has(parentId)) &&
    transactions.every(({ accountId }) => accountIds.has(accountId)) &&
    categorizedEntries.every(({ categoryId }) => categoryIds.has(categoryId))
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError(
      text.includes(FILE_TYPE) ? 'corrupt' : 'notABackup',
      `Invalid JSON: ${String(error)}`,
    );
  }
}

/** Migrates and validates a whole backup file. Rejects with a BackupError. */
export async function parseBackup(text: string): Promise<Backup> {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) throw new BackupError('notABackup', z.prettifyError(envelope.error));
  const { formatVersion, createdOn } = envelope.data;
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError('newerFormat', `formatVersion ${formatVersion} is above ${FORMAT_VERSION}`);
  }

  const storedState = { ...envelope.data.data, _persist: { version: formatVersion, rehydrated: true } };
  const { data, error } = backupDataSchema.safeParse(await migrateState(storedState, FORMAT_VERSION));
  if (error) throw new BackupError('corrupt', z.prettifyError(error));
  if (!hasValidReferences(data)) throw new BackupError('corrupt', 'An id is repeated or refers to nothing');
  return { createdOn, data };
}
