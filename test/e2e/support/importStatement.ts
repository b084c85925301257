import type { TFunction } from 'i18next';

import type { AppDriver } from './AppDriver';

export function createCsvFile(text: string, name = 'march.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

/** Opens Import from a tab and picks `file`: a path, or the result of `createCsvFile`. */
export async function pickStatement(
  app: AppDriver,
  t: TFunction,
  file: Parameters<AppDriver['pickFiles']>[1],
): Promise<void> {
  await app.openAddAction('import');
  await app.pickFiles(t('import.chooseFile'), file);
}

/** Goes from a tab to the review of `csvText`, with the proposed mapping and account. */
export async function importStatement(
  app: AppDriver,
  t: TFunction,
  csvText: string,
  name?: string,
): Promise<void> {
  await pickStatement(app, t, createCsvFile(csvText, name));
  await app.pressButton(t('common.continue'));
}
