import * as v from 'valibot';

import { createPersistedStore } from '../services/storage/createPersistedStore';

const preferencesSchema = v.object({
  theme: v.picklist(['system', 'dark', 'light']),
  upColor: v.picklist(['green', 'red']),
  language: v.picklist(['system', 'en', 'ko']),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

const initialState: Preferences = { theme: 'system', upColor: 'green', language: 'system' };

/** Appearance and language preferences, stored on the device. */
export const usePreferences = createPersistedStore({
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  initialState,
});

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
