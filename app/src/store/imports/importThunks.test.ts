import { describe, expect, it, vi } from 'vitest';

import { selectImportBatches } from './importsSlice';
import { reviewRows, saveImport, undoImport } from './importThunks';
import { applyLateCategories, requestOnlineCategories } from './onlineCategorizationThunks';
import { buildRow, createReview } from '../../../../test/imports/importRows';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestServices, createTestStore } from '../../../../test/support/createTestStore';
import { createDecisions } from '../../domain/imports/decisions';
import { listTransactions } from '../../domain/ledger/ledger';
import { TaskAbortedError } from '../../domain/runInChunks';
import { changeLedger } from '../ledger/changeLedger';
import { loadStore } from '../loadStore';
import { flushStorage } from '../persistence/flushStorage';
import { connectivityChanged } from '../runtime/runtimeSlice';
import { settingsChanged } from '../settings/settingsSlice';

async function startReview(state = {}) {
  const { store, services } = await createTestStore(state);
  const review = await store.dispatch(reviewRows([buildRow(), buildRow({ amount: -250 })], 'visa'));
  const confirmImport = (options) =>
    store.dispatch(saveImport('march.csv', { review, decisions: createDecisions(review) }, options));
  return { store, services, confirmImport, listSaved: () => listTransactions(store.getState().ledger) };
}

describe('saveImport', () => {
  it('stores the rows together with their history entry', async () => {
    const { store, services, confirmImport } = await startReview();
    await confirmImport();
    await store.dispatch(flushStorage());
    const restartedState = (await loadStore(services)).getState();
    expect(listTransactions(restartedState.ledger)).toHaveLength(2);
    expect(selectImportBatches(restartedState)).toMatchObject([{ fileName: 'march.csv', addedCount: 2 }]);
  });

  it('saves nothing when it is cancelled', async () => {
    const { confirmImport, listSaved } = await startReview();
    await expect(confirmImport({ signal: AbortSignal.abort() })).rejects.toThrow(TaskAbortedError);
    expect(listSaved()).toEqual([]);
  });

  it('does not save one review twice', async () => {
    const { confirmImport, listSaved } = await startReview();
    await Promise.all([confirmImport(), confirmImport()]);
    expect(listSaved()).toHaveLength(2);
  });

  it('saves nothing when a payment that arrived meanwhile changes a row', async () => {
    const { store, confirmImport, listSaved } = await startReview();
    store.dispatch(changeLedger({ added: [buildTransaction({ source: 'applepay' })] }));
    expect(await confirmImport()).toMatchObject({
      status: 'outdated',
      changedRowCount: 1,
      decisions: { outcomes: ['merge', 'add'] },
    });
    expect(listSaved()).toHaveLength(1);
  });

  it('links to the current version of a receipt that was edited meanwhile', async () => {
    const receipt = buildTransaction({ source: 'receipt' });
    const { store, confirmImport, listSaved } = await startReview({ ledger: buildLedger([receipt]) });
    store.dispatch(changeLedger({ updated: [{ ...receipt, note: 'Edited' }] }));
    await confirmImport();
    expect(listSaved().find(({ id }) => id === receipt.id)).toMatchObject({
      note: 'Edited',
      origins: { length: 2 },
    });
  });
});

describe('undoImport', () => {
  it('removes the rows and the history entry', async () => {
    const { store, confirmImport } = await startReview();
    const { batch } = await confirmImport();
    store.dispatch(undoImport(batch.id));
    expect([store.getState().ledger, selectImportBatches(store.getState())]).toEqual([{}, []]);
  });
});

describe('online categories', () => {
  async function requestCategories(actions, { rowCount = 1, categoryKey = 'travel' } = {}) {
    const categorizeDescriptions = vi.fn(async (descriptions) => descriptions.map(() => categoryKey));
    const { store } = await createTestStore({}, createTestServices({ categorizeDescriptions }));
    actions.forEach(store.dispatch);
    const { rows } = createReview(Array.from({ length: rowCount }, () => ({ description: 'Zorblax' })));
    const onReply = vi.fn();
    await store.dispatch(requestOnlineCategories(rows, onReply));
    return { requestSizes: categorizeDescriptions.mock.calls.map(([{ length }]) => length), onReply };
  }
  const consent = settingsChanged({ isOnlineCategorizationAllowed: true });

  it('sends descriptions in batches', async () => {
    expect((await requestCategories([consent], { rowCount: 250 })).requestSizes).toEqual([200, 50]);
  });

  it.each([
    ['before the user is asked', []],
    ['after a refusal', [settingsChanged({ isOnlineCategorizationAllowed: false })]],
    ['offline', [consent, connectivityChanged(false)]],
  ])('sends nothing %s', async (_name, actions) => {
    expect((await requestCategories(actions)).requestSizes).toEqual([]);
  });

  it('does not let the server turn a purchase into income', async () => {
    expect((await requestCategories([consent], { categoryKey: 'income' })).onReply).not.toHaveBeenCalled();
  });

  it('applies a late reply only to rows that are still in Other', async () => {
    const transactions = [
      buildTransaction({ id: 'a', categoryId: 'other' }),
      buildTransaction({ id: 'b', categoryId: 'health' }),
    ];
    const { store } = await createTestStore({ ledger: buildLedger(transactions) });
    store.dispatch(
      applyLateCategories(
        new Map([
          ['a', 'key'],
          ['b', 'key'],
        ]),
        new Map([['key', 'travel']]),
      ),
    );
    const categoryById = Object.fromEntries(
      listTransactions(store.getState().ledger).map(({ id, categoryId }) => [id, categoryId]),
    );
    expect(categoryById).toEqual({ a: 'travel', b: 'health' });
  });
});
