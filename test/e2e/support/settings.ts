import type { TFunction } from 'i18next';

import type { AppDriver } from './AppDriver';

/** Opens the row of Settings that is named `rowName`, from Home. */
export async function openSetting(app: AppDriver, t: TFunction, rowName: string): Promise<void> {
  await app.pressButton(t('home.settings'));
  await app.pressButton(rowName);
}

/** Goes through "Delete all data", from Home. */
export async function deleteAllData(app: AppDriver, t: TFunction): Promise<void> {
  const word = t('settings.deleteData.word');
  await openSetting(app, t, t('settings.deleteData.title'));
  await app.getField(t('settings.deleteData.prompt', { word })).fill(word);
  await app.pressButton(t('settings.deleteData.confirm'));
}
