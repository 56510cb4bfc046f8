import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '@/types';

const initialState: Settings = {
  includeHiddenDefault: true,
  lineEnding: 'LF',
  ignoreSystem: false,
  accelerated: true,
  theme: 'system',
  language: null
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload
    })
  }
});

export const { settingsChanged } = settingsSlice.actions;
