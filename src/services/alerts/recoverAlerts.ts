import { getResponseData, type ApiClient } from '../api/client';
import { addAlerts, MAX_HISTORY_LENGTH } from './alertHistory';
import { getRegistration, updateRegistration } from './deviceState';

/**
 * Adds the alerts that the server selected since the last recovery. iOS runs no app code for a
 * push that is dismissed while the app is closed, so the server is the only source of those.
 */
export async function recoverAlerts(api: ApiClient): Promise<void> {
  const registration = getRegistration();
  if (registration === null) return;
  const { settings, effectiveAt, recoveredUntil: since } = registration;
  const body = { settings, effectiveAt, since, limit: MAX_HISTORY_LENGTH };
  const { items, until } = await getResponseData(api.POST('/v1/alert-matches', { body }));
  addAlerts(items);
  updateRegistration({ recoveredUntil: Math.max(since, until) });
}
