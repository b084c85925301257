import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { currencyCodeSchema } from '@tallyroll/common/api/primitives';
import { LANGUAGES } from '@tallyroll/common/languages';
import { z } from 'zod';

export const settingsStateSchema = z.object({
  /** Null until onboarding has finished. */
  installId: z.string().nullable(),
  /** Ids from before "Delete all data" whose scan count the server has yet to delete. */
  retiredInstallIds: z.array(z.string()),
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
  retiredInstallIds: [],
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
    quotaDeleted(state, { payload: installId }: PayloadAction<string>) {
      state.retiredInstallIds = state.retiredInstallIds.filter((id) => id !== installId);
    },
  },
  selectors: {
    selectSettings: (settings) => settings,
    selectInstallId: ({ installId }) => installId,
    selectIsOnboarded: ({ installId }) => installId !== null,
    selectLanguage: ({ language }) => language,
    selectBaseCurrency: ({ baseCurrency }) => baseCurrency,
  },
});

export const { settingsChanged, quotaDeleted } = settingsSlice.actions;
export const { selectSettings, selectInstallId, selectIsOnboarded, selectLanguage, selectBaseCurrency } =
  settingsSlice.selectors;
