import { z } from 'zod';

import { createPersistedStore } from '../services/storage/createPersistedStore';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'dark', 'light']),
  upColor: z.enum(['green', 'red']),
  language: z.enum(['system', 'en', 'ko']),
});

export type Preferences = z.infer<typeof preferencesSchema>;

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
