import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { CANNED_RECEIPT } from '../../../../../test/fakeServer/cannedReplies';
import { buildScansState } from '../../../../../test/support/buildScansState';
import { renderApp } from '../../../../../test/support/renderApp';

async function openReview(recognitionFields = {}) {
  const services = await renderApp({ scans: buildScansState([{ ...CANNED_RECEIPT, ...recognitionFields }]) });
  await pressButton(/1 receipt to review/);
  return services;
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('strikes through the regular price of a discounted item', async () => {
  await openReview();

  expect(screen.getByText('€11.99')).toHaveProp('className', 'line-through');
});

test('clears the warning on a field that the user has checked', async () => {
  await openReview({ date: null });

  await pressButton(/Check the date/);
  await pressButton('Yesterday');

  expect(screen.queryByText('Check the date')).not.toBeOnTheScreen();
});

test('gives the difference after an item is edited', async () => {
  await openReview();

  await pressButton(/^Vollkornbrot/);
  fireEvent.changeText(screen.getByLabelText('Quantity'), '2');
  await pressButton('Done');

  expect(await screen.findByText('Items are €2.75 over the total')).toBeOnTheScreen();
});

test('shows a failed write instead of "Saved"', async () => {
  const { keyValueStore } = await openReview();
  keyValueStore.remainingWriteCount = 0;

  await pressButton('Save');

  expect(await screen.findByText(/not saved yet/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved ·/)).not.toBeOnTheScreen();
  keyValueStore.remainingWriteCount = Infinity;
  await pressButton('Try again');
});
