import { describe, expect, it } from 'vitest';

import { importMappingsStateSchema, mappingConfirmed } from './importMappingsSlice';
import { proposeImport } from './proposeImport';
import { createOnboardedState } from '../../../../dev/sampleData/createSampleState';
import { parseCsv } from '../../../../test/statements/parseTestStatement';
import { createTestStore } from '../../../../test/support/createTestStore';
import { accountDeleted } from '../accounts/accountsSlice';

const { table, layout } = parseCsv('Date,Description,Amount\n2026-03-14,Diner,-5.00');
const flippedMapping = { ...layout.mapping, isSpendingPositive: true };

async function createStoreWithMapping() {
  const { store } = await createTestStore();
  store.dispatch(
    mappingConfirmed({
      headerSignature: layout.headerSignature,
      mapping: flippedMapping,
      accountId: 'checking',
    }),
  );
  return store;
}

describe('proposeImport', () => {
  it('proposes the confirmed mapping and account for a file with the same header', async () => {
    const store = await createStoreWithMapping();
    expect(proposeImport(store.getState(), table)).toMatchObject({
      layout: { mapping: flippedMapping },
      accountId: 'checking',
      isRemembered: true,
    });
  });

  it('detects afresh for a file with another header', async () => {
    const store = await createStoreWithMapping();
    const otherTable = parseCsv('Date,Payee,Amount\n2026-03-14,Diner,-5.00').table;
    expect(proposeImport(store.getState(), otherTable).layout.mapping.isSpendingPositive).toBe(false);
  });

  it('proposes the replacement of a deleted account', async () => {
    const store = await createStoreWithMapping();
    store.dispatch(accountDeleted({ accountId: 'checking', replacementId: 'cash' }));
    expect(proposeImport(store.getState(), table).accountId).toBe('cash');
  });

  it("proposes the account that has the file's currency", async () => {
    const [euroAccount] = createOnboardedState().accounts;
    const { store } = await createTestStore({
      accounts: [euroAccount, { ...euroAccount, id: 'pounds', currency: 'GBP' }],
    });
    const poundTable = parseCsv('Date,Payee,Amount\n2026-03-14,Diner,-£5.00').table;
    expect(proposeImport(store.getState(), poundTable).accountId).toBe('pounds');
  });
});

describe('mappingConfirmed', () => {
  it('replaces the earlier mapping of the same header', async () => {
    const store = await createStoreWithMapping();
    const entry = { headerSignature: layout.headerSignature, mapping: layout.mapping, accountId: 'visa' };
    store.dispatch(mappingConfirmed(entry));
    expect(importMappingsStateSchema.parse(store.getState().importMappings).entries).toEqual([entry]);
  });

  it('remembers nothing for a file without a header', async () => {
    const { store } = await createTestStore();
    store.dispatch(mappingConfirmed({ headerSignature: null, mapping: layout.mapping, accountId: 'visa' }));
    expect(store.getState().importMappings.entries).toEqual([]);
  });
});
