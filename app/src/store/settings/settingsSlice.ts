import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { currencyCodeSchema } from '@tallyroll/common/api/primitives';
import { LANGUAGES } from '@tallyroll/common/languages';
import { z } from 'zod';

export const settingsStateSchema = z.object({
  /** Null until onboarding has finished. */
  installId: z.string().nullable(),
  /** Null follows the device's language. */
  language: z.enum(LANGUAGES).nullable(),
  baseCurrency: currencyCodeSchema,
  hasAcceptedPhotoNotice: z.boolean(),
  /** Whether masked descriptions may go to the server for a category. Null until the user is asked. */
  isOnlineCategorizationAllowed: z.boolean().nullable(),
});
export type SettingsState = z.infer<typeof settingsStateSchema>;

const initialState: SettingsState = {
  installId: null,
  language: null,
  baseCurrency: 'USD',
  hasAcceptedPhotoNotice: false,
  isOnlineCategorizationAllowed: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectSettings: (settings) => settings,
    selectInstallId: ({ installId }) => installId,
    selectIsOnboarded: ({ installId }) => installId !== null,
    selectLanguage: ({ language }) => language,
    selectBaseCurrency: ({ baseCurrency }) => baseCurrency,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectInstallId, selectIsOnboarded, selectLanguage, selectBaseCurrency } =
  settingsSlice.selectors;
