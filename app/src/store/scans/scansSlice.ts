import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const scansStateSchema = z.object({});

const initialState: z.infer<typeof scansStateSchema> = {};

export const scansSlice = createSlice({ name: 'scans', initialState, reducers: {} });
