import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type Dismissal, dismissalSchema } from '../../domain/recurring/recurringItem';

export const recurringStateSchema = z.object({
  dismissals: z.array(dismissalSchema),
  areRemindersEnabled: z.boolean(),
});

const initialState: z.infer<typeof recurringStateSchema> = { dismissals: [], areRemindersEnabled: true };

export const recurringSlice = createSlice({
  name: 'recurring',
  initialState,
  reducers: {
    recurringItemDismissed(state, { payload: { groupKey, period, amount } }: PayloadAction<Dismissal>) {
      state.dismissals.push({ groupKey, period, amount });
    },
    lastDismissalUndone(state) {
      state.dismissals.pop();
    },
    dismissalsCleared(state) {
      state.dismissals = [];
    },
    remindersToggled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.areRemindersEnabled = isEnabled;
    },
  },
  selectors: {
    selectDismissals: ({ dismissals }) => dismissals,
    selectAreRemindersEnabled: ({ areRemindersEnabled }) => areRemindersEnabled,
  },
});

export const { recurringItemDismissed, lastDismissalUndone, dismissalsCleared, remindersToggled } =
  recurringSlice.actions;
export const { selectDismissals, selectAreRemindersEnabled } = recurringSlice.selectors;
