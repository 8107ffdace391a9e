import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import type { NewsItem } from '../api/types';

/**
 * Each item has its own key. One value for all would outgrow the 2 MB that Android can read, and
 * a corrupt value would take every item with it.
 */
const KEY_PREFIX = 'tidemark.savedNews.';
const VERSION = 1;

export interface SavedNewsEntry {
  savedAt: number;
  item: NewsItem;
}

const storedEntrySchema = v.object({
  version: v.literal(VERSION),
  savedAt: v.number(),
  item: v.object({
    id: v.string(),
    title: v.string(),
    summary: v.string(),
    source: v.string(),
    region: v.picklist(['domestic', 'foreign']),
    url: v.string(),
    publishedAt: v.number(),
  }),
});

/** An unreadable entry yields null and stays in storage, because a later read can succeed. */
async function readEntry(key: string): Promise<SavedNewsEntry | null> {
  try {
    const json = (await AsyncStorage.getItem(key)) ?? '';
    const { savedAt, item } = v.parse(storedEntrySchema, JSON.parse(json));
    return { savedAt, item };
  } catch {
    return null;
  }
}

export async function loadSavedNews(): Promise<SavedNewsEntry[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return (await Promise.all(keys.map(readEntry))).filter((entry) => entry !== null);
}

export async function writeSavedNews(entry: SavedNewsEntry): Promise<void> {
  const json = JSON.stringify({ version: VERSION, ...entry });
  await AsyncStorage.setItem(KEY_PREFIX + entry.item.id, json);
}

export async function deleteSavedNews(id: string): Promise<void> {
  await AsyncStorage.removeItem(KEY_PREFIX + id);
}
