import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { LanguageProvider } from './LanguageProvider';

test('renders the app again when the user retries after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnreliableScreen() {
    if (shouldThrow) throw new Error('Simulated rendering error');
    return <Text>Recovered</Text>;
  }
  render(
    <LanguageProvider language="en">
      <ErrorBoundary>
        <UnreliableScreen />
      </ErrorBoundary>
    </LanguageProvider>,
  );

  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
