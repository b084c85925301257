import { fireEvent, screen } from '@testing-library/react-native';

import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { renderApp, TAB_ROLE } from '../../../../test/support/renderApp';

async function openManualEntry() {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: /^Add by hand/ }));
  return screen.findByLabelText('Amount');
}

test('lists a manual entry after Save', async () => {
  fireEvent.changeText(await openManualEntry(), '12,5');
  fireEvent.changeText(screen.getByLabelText('Merchant'), 'Kiosk');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Kiosk' })).toHaveTextContent(/−€12\.50/);
});

test('refuses more decimals than the currency has', async () => {
  fireEvent.changeText(await openManualEntry(), '1.234');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Too many decimals for EUR')).toBeOnTheScreen();
});

test('offers a typed rate in the details of a transaction whose rate is pending', async () => {
  await renderApp({ ledger: buildLedger([buildTransaction({ currency: 'USD' })]) });
  fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Transactions' }));
  fireEvent.press(await screen.findByRole('button', { name: /Corner Shop/ }));
  fireEvent.press(await screen.findByRole('button', { name: /^Rate pending/ }));
  fireEvent.changeText(screen.getByLabelText('1 USD in EUR'), '0.9');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByText('1 USD = 0.9 EUR')).toBeOnTheScreen();
});
