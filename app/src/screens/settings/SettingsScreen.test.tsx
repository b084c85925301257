import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createOnboardedState } from '../../../../dev/sampleData/createSampleState';
import { renderApp } from '../../../../test/support/renderApp';

async function pressButtons(...names) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

test('switches the interface language at once', async () => {
  await renderApp();
  await pressButtons('Settings', /^Language/);

  await userEvent.press(screen.getByRole('radio', { name: 'Українська' }));

  expect(await screen.findByText('Налаштування')).toBeOnTheScreen();
});

test('does not offer to delete the last account', async () => {
  await renderApp({ accounts: createOnboardedState().accounts.slice(0, 1) });

  await pressButtons('Settings', /^Accounts/, /^Visa/);

  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
});

test('does not offer to delete Other', async () => {
  await renderApp();

  await pressButtons('Settings', 'Categories', 'Other');

  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
});

test('keeps "Delete everything" disabled until the word is typed', async () => {
  await renderApp();
  await pressButtons('Settings', 'Delete all data');

  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delet');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});
