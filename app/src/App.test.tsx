import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from './App';
import { createTestServices } from '../../test/support/createTestStore';
import { renderApp } from '../../test/support/renderApp';

test('opens onboarding after a fresh install', async () => {
  render(<App services={createTestServices()} />);

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('offers the three ways to add spending', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('button', { name: 'Add spending' }));

  expect(screen.getByText('Items, prices and discounts')).toBeOnTheScreen();
});

test('recovers from a failed load when the user tries again', async () => {
  const services = createTestServices();
  services.keyValueStore.isReadFailing = true;
  render(<App services={services} />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  services.keyValueStore.isReadFailing = false;
  await userEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
