import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../../domain/schemas/primitives';

interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  /** The consent prompt that the person answered with "Not now". */
  dismissedConsentKey: string | null;
}

const initialState: Preferences = {
  theme: 'system',
  language: 'system',
  dismissedConsentKey: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
