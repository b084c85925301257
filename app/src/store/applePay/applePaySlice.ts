import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const applePayStateSchema = z.object({});

const initialState: z.infer<typeof applePayStateSchema> = {};

export const applePaySlice = createSlice({ name: 'applePay', initialState, reducers: {} });
