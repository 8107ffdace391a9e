import * as v from 'valibot';

import { createPersistedStore } from '../storage/createPersistedStore';
import { alertSettingsSchema } from './alertPreferences';

const registrationSchema = v.object({
  token: v.string(),
  /** The settings that the server last confirmed. */
  settings: alertSettingsSchema,
  /** The server time since which `settings` apply. */
  effectiveAt: v.number(),
  /** The server time up to which missed alerts have been recovered. */
  recoveredUntil: v.number(),
});

export type Registration = v.InferOutput<typeof registrationSchema>;

const INITIAL_STATE = {
  registration: null,
  tokensToDelete: [],
  isBlocked: false,
  isRegistrationLost: false,
};

export const useDeviceState = createPersistedStore({
  name: 'device',
  version: 1,
  schema: v.object({
    /** Null while the master switch is off. */
    registration: v.nullable(registrationSchema),
    /** Tokens whose record may still exist on the server and must be deleted. */
    tokensToDelete: v.array(v.string()),
    /** Whether the user denied or revoked the notification permission. */
    isBlocked: v.boolean(),
    /** Whether this entry was corrupt, so that the server may hold a record that it omits. */
    isRegistrationLost: v.boolean(),
  }),
  initialState: INITIAL_STATE,
  stateAfterCorruption: { ...INITIAL_STATE, isRegistrationLost: true },
});

export function getRegistration(): Registration | null {
  return useDeviceState.getState().registration;
}

/** Does nothing if alerts were switched off in the meantime. */
export function updateRegistration(changes: Partial<Registration>): void {
  const registration = getRegistration();
  if (registration) useDeviceState.setState({ registration: { ...registration, ...changes } });
}

/** Replaces the registration, and queues the token of the previous one for deletion. */
export function replaceRegistration(registration: Registration | null): void {
  useDeviceState.setState((state) => ({
    registration,
    tokensToDelete: [
      ...state.tokensToDelete,
      ...(state.registration ? [state.registration.token] : []),
    ].filter((token) => token !== registration?.token),
  }));
}

export function queueTokenDeletion(token: string): void {
  useDeviceState.setState(({ tokensToDelete }) => ({
    tokensToDelete: [...new Set([...tokensToDelete, token])],
  }));
}

export function confirmTokenDeletion(token: string): void {
  useDeviceState.setState(({ tokensToDelete }) => ({
    tokensToDelete: tokensToDelete.filter((other) => other !== token),
  }));
}

export function useAreAlertsOn(): boolean {
  return useDeviceState(({ registration }) => registration !== null);
}
