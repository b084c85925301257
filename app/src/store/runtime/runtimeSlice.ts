import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { getMonth, toCalendarDate } from '../../domain/calendar/calendarDates';

const prepareToday = () => ({ payload: toCalendarDate(new Date()) });

/** The stored state has been loaded. Dispatched once per process, before the first appActivated. */
export const appLaunched = createAction('runtime/appLaunched');
/** The app has launched or returned to the foreground. */
export const appActivated = createAction('runtime/appActivated', prepareToday);
/** Midnight has passed while the app was in the foreground. */
export const dayChanged = createAction('runtime/dayChanged', prepareToday);

/** Facts about the running process. This slice is not stored. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: () => ({ today: toCalendarDate(new Date()), isOnline: true, hasWriteFailed: false }),
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    writeSettled(state, { payload: isWritten }: PayloadAction<boolean>) {
      state.hasWriteFailed = !isWritten;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(appActivated, dayChanged), (state, { payload: today }) => {
      state.today = today;
    });
  },
  selectors: {
    selectToday: ({ today }) => today,
    selectCurrentMonth: ({ today }) => getMonth(today),
    selectIsOnline: ({ isOnline }) => isOnline,
    selectHasWriteFailed: ({ hasWriteFailed }) => hasWriteFailed,
  },
});

export const { connectivityChanged, writeSettled } = runtimeSlice.actions;
export const { selectToday, selectCurrentMonth, selectIsOnline, selectHasWriteFailed } =
  runtimeSlice.selectors;
