import * as v from 'valibot';

import type { Alert } from '../api/types';
import { createPersistedStore } from '../storage/createPersistedStore';
import { alertSchema } from './alertSchema';

export const MAX_HISTORY_LENGTH = 500;

const historySchema = v.object({
  /** Newest first. */
  entries: v.array(v.object({ ...alertSchema.entries, isRead: v.boolean() })),
  /** Keeps a later recovery from adding cleared alerts again. */
  clearedIds: v.array(v.string()),
});

export type AlertHistoryEntry = v.InferOutput<typeof historySchema>['entries'][number];

export const useAlertHistory = createPersistedStore({
  name: 'alertHistory',
  version: 1,
  schema: historySchema,
  initialState: { entries: [], clearedIds: [] },
});

/** Adds, as unread, each alert whose id the history has not seen. */
export function addAlerts(alerts: Alert[]): void {
  const { entries, clearedIds } = useAlertHistory.getState();
  const seenIds = new Set([...clearedIds, ...entries.map(({ id }) => id)]);
  const newEntries = alerts
    .filter(({ id }) => !seenIds.has(id))
    .map((alert) => ({ ...v.parse(alertSchema, alert), isRead: false }));
  if (newEntries.length === 0) return;
  useAlertHistory.setState({
    entries: [...newEntries, ...entries]
      .sort((first, second) => second.time - first.time)
      .slice(0, MAX_HISTORY_LENGTH),
  });
}

function markEntriesRead(isSelected: (entry: AlertHistoryEntry) => boolean): void {
  useAlertHistory.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      !entry.isRead && isSelected(entry) ? { ...entry, isRead: true } : entry,
    ),
  }));
}

export function markAlertRead(id: string): void {
  markEntriesRead((entry) => entry.id === id);
}

export function markAllAlertsRead(): void {
  markEntriesRead(() => true);
}

export function clearAlertHistory(): void {
  useAlertHistory.setState(({ entries, clearedIds }) => ({
    entries: [],
    clearedIds: [...entries.map(({ id }) => id), ...clearedIds].slice(0, MAX_HISTORY_LENGTH),
  }));
}

export function useUnreadAlertCount(): number {
  return useAlertHistory(({ entries }) => entries.filter(({ isRead }) => !isRead).length);
}
