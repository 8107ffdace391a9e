import { expect } from '@playwright/test';

import type { components } from '../../src/services/api/schema';
import { API_URL } from './addresses';

async function listStaleSources(): Promise<string[]> {
  const response = await fetch(`${API_URL}/v1/sources`);
  const { items } = (await response.json()) as components['schemas']['SourceList'];
  return items.filter((source) => source.isStale).map((source) => source.id);
}

/** A new database fills itself: the tests start once every source has been read. */
export default async function waitForData(): Promise<void> {
  await expect.poll(listStaleSources, { timeout: 240_000 }).toEqual([]);
}
