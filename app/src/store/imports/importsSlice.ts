import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const importsStateSchema = z.object({});

const initialState: z.infer<typeof importsStateSchema> = {};

export const importsSlice = createSlice({ name: 'imports', initialState, reducers: {} });
