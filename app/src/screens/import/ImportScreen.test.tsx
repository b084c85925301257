import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../../test/support/createTestStore';
import { renderApp } from '../../../../test/support/renderApp';
import { MAX_FILE_BYTES } from '../../domain/statements/limits';

// Jest cannot run the dynamic import of the encoding detector.
jest.mock('../../domain/statements/reading/decodeText', () => ({
  decodeText: async (bytes) => new TextDecoder().decode(bytes),
}));

const HEADER = 'Date,Description,Amount';

async function pickFile(text, overrides = {}) {
  const bytes = new TextEncoder().encode(text);
  const services = createTestServices();
  services.fileAccess.nextPickedFile = {
    name: 'march.csv',
    byteCount: bytes.length,
    readBytes: async () => bytes,
    ...overrides,
  };
  await renderApp({}, services);
  fireEvent.press(screen.getByRole('button', { name: 'Add spending' }));
  fireEvent.press(screen.getAllByRole('button', { name: /Import a statement/ }).at(-1));
  const chooseButton = await screen.findByRole('button', { name: 'Choose a file' });
  await act(async () => {
    fireEvent.press(chooseButton);
  });
}

describe('Import', () => {
  it('flips the previewed amounts with the sign switch', async () => {
    await pickFile(`${HEADER}\n2026-03-14,Diner,-5.00`);
    fireEvent(await screen.findByLabelText('Flip the signs'), 'valueChange', true);
    expect(await screen.findByText('+€5.00')).toBeTruthy();
  });

  it('does not continue until the day/month question is answered', async () => {
    await pickFile(`${HEADER}\n03/02/2026,Diner,-5.00`);
    fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));
    expect(await screen.findByText('First pick the right date above.')).toBeTruthy();
  });

  it('refuses a file over the size limit without reading it', async () => {
    const readBytes = jest.fn();
    await pickFile('', { byteCount: MAX_FILE_BYTES + 1, readBytes });
    expect(await screen.findByText(/This file is over 5\sMB/)).toBeTruthy();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('says so when the file cannot be opened', async () => {
    await pickFile('', { readBytes: () => Promise.reject(new Error('EIO')) });
    expect(await screen.findByText('This file could not be opened')).toBeTruthy();
  });

  it('returns to the start when reading is cancelled', async () => {
    await pickFile('', { readBytes: () => new Promise(() => {}) });
    fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeTruthy();
  });
});
