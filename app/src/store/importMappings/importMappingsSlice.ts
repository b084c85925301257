import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const importMappingsStateSchema = z.object({});

const initialState: z.infer<typeof importMappingsStateSchema> = {};

export const importMappingsSlice = createSlice({ name: 'importMappings', initialState, reducers: {} });
