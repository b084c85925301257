import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestServices } from '../../../../test/support/createTestStore';
import { renderApp } from '../../../../test/support/renderApp';

// Jest cannot run the dynamic import of the encoding detector.
jest.mock('../../domain/statements/reading/decodeText', () => ({
  decodeText: async (bytes) => new TextDecoder().decode(bytes),
}));

const STATEMENT = `Date,Description,Amount
2026-03-16,Lidl,-4.20
2026-03-15,Lidl,-5.00
2026-03-14,POS ZORBLAX 4412,-10.00
2026-03-32,Shell,-7.00`;

async function openReviewWithoutConsent(state = {}) {
  const bytes = new TextEncoder().encode(STATEMENT);
  const categorizeDescriptions = jest.fn(async () => ['travel']);
  const services = createTestServices({ categorizeDescriptions });
  services.fileAccess.nextPickedFile = {
    name: 'march.csv',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  };
  await renderApp(state, services);
  fireEvent.press(screen.getByRole('button', { name: 'Add spending' }));
  fireEvent.press(screen.getAllByRole('button', { name: /Import a statement/ }).at(-1));
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Keep everything on my phone' }));
  await screen.findByRole('checkbox', { name: /Zorblax/ });
  return categorizeDescriptions;
}

describe('Import review', () => {
  it('takes an unticked row out of the count and the sum', async () => {
    await openReviewWithoutConsent();
    fireEvent.press(screen.getByRole('checkbox', { name: /Zorblax/ }));
    expect(screen.getByRole('button', { name: 'Confirm 2 · €9.20' })).toBeTruthy();
  });

  it('names the line and the cell that could not be read', async () => {
    await openReviewWithoutConsent();
    expect(screen.getByText('Line 5 · “2026-03-32” is not a date')).toBeTruthy();
  });

  it('sends nothing when the user declines', async () => {
    expect(await openReviewWithoutConsent()).not.toHaveBeenCalled();
  });

  it('says that the saved side of a transfer is excluded too', async () => {
    const otherSide = buildTransaction({ accountId: 'checking', date: '2026-03-17', amount: 420 });
    await openReviewWithoutConsent({ ledger: buildLedger([otherSide]) });
    expect(screen.getByText(/Matches Checking, .*; that side is excluded too/)).toBeTruthy();
  });

  it("moves the merchant's other rows when the offer is accepted", async () => {
    await openReviewWithoutConsent();
    fireEvent.press(screen.getAllByRole('button', { name: 'Category: Groceries' })[0]);
    fireEvent.press(screen.getByRole('radio', { name: /Health/ }));
    fireEvent.press(await screen.findByRole('button', { name: 'Move all' }));
    await waitFor(() => expect(screen.getAllByRole('button', { name: 'Category: Health' })).toHaveLength(2));
  });
});
