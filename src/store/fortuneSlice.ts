import { createSlice } from '@reduxjs/toolkit';

export const fortuneSlice = createSlice({ name: 'fortune', initialState: {}, reducers: {} });
