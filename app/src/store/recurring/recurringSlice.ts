import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const recurringStateSchema = z.object({});

const initialState: z.infer<typeof recurringStateSchema> = {};

export const recurringSlice = createSlice({ name: 'recurring', initialState, reducers: {} });
