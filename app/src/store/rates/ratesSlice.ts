import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const ratesStateSchema = z.object({});

const initialState: z.infer<typeof ratesStateSchema> = {};

export const ratesSlice = createSlice({ name: 'rates', initialState, reducers: {} });
