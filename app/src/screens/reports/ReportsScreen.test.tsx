import { screen, userEvent } from '@testing-library/react-native';

import { createSampleState } from '../../../../dev/sampleData/createSampleState';
import { renderApp, TAB_ROLE } from '../../../../test/support/renderApp';

test('shows twelve months with the budget line', async () => {
  await renderApp(createSampleState());

  await userEvent.press(screen.getByRole(TAB_ROLE, { name: 'Reports' }));
  await userEvent.press(await screen.findByRole(TAB_ROLE, { name: 'Month' }));

  expect(screen.getAllByRole('button', { name: /^\w+ \d{4}, €/ })).toHaveLength(12);
  expect(screen.getByText('Budget €1,500')).toBeOnTheScreen();
});

test('refuses a budget of zero', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('button', { name: 'Set a monthly budget' }));
  await userEvent.type(await screen.findByLabelText('Limit in EUR'), '0');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a number above zero')).toBeOnTheScreen();
});
