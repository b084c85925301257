import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestServices } from '../../../../test/support/createTestStore';
import { renderApp, TAB_ROLE } from '../../../../test/support/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function openPaywall(switches = {}) {
  const services = createTestServices();
  Object.assign(services.billing, switches);
  await renderApp({}, services);
  await userEvent.press(screen.getByRole(TAB_ROLE, { name: 'Ask' }));
  return services.billing;
}

test('states the trial and the price after it for the selected plan', async () => {
  await openPaywall();

  await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

  expect(screen.getByText('7 days free, then €3.99 a month until you cancel.')).toBeOnTheScreen();
});

test('closes when a pending purchase is approved', async () => {
  const billing = await openPaywall({ outcome: 'pending' });
  await pressButton('Start free trial');
  await screen.findByText(/Waiting for approval/);

  await act(() => billing.approvePendingPurchase());

  expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
  expect(screen.queryByText('Tallyroll Premium')).toBeNull();
});

test('shows the plans after a retry when the App Store was unavailable', async () => {
  const billing = await openPaywall({ isAvailable: false });
  await screen.findByText('The App Store is unavailable');

  billing.isAvailable = true;
  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeChecked();
});

test("links to Apple's standard terms", async () => {
  await openPaywall();

  await pressButton('Terms of use');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('/stdeula/'));
});

test('says that Premium is not sold where billing is unsupported', async () => {
  await openPaywall({ isSupported: false });

  expect(await screen.findByText('Premium is not sold on Android')).toBeOnTheScreen();
});
