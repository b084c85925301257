import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const budgetStateSchema = z.object({});

const initialState: z.infer<typeof budgetStateSchema> = {};

export const budgetSlice = createSlice({ name: 'budget', initialState, reducers: {} });
