import type { APIRequestContext } from '@playwright/test';

import type { Alert, Indicator } from '../src/services/api/types';
import { AlertsPage } from './pages/AlertsPage';
import { IndicatorAlertSheet } from './pages/IndicatorAlertSheet';
import { PushSystem } from './pages/PushSystem';
import { SettingsPage } from './pages/SettingsPage';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import type { StandIns } from './support/StandIns';

const MINUTE_MS = 60_000;
/** An event passes through several periodic tasks before its push is sent. */
const PIPELINE_TIMEOUT = { timeout: 60_000 };

async function getRecordStatus(request: APIRequestContext, token: string): Promise<number> {
  const headers = { Authorization: `Bearer ${token}` };
  return (await request.get(`${API_URL}/v1/device`, { headers })).status();
}

async function getNextCpiRelease(request: APIRequestContext): Promise<number | null | undefined> {
  const { items }: { items: Indicator[] } = await (
    await request.get(`${API_URL}/v1/indicators`)
  ).json();
  return items.find(({ code }) => code === 'cpi')?.nextReleaseAt;
}

async function listPushes(standIns: StandIns, token: string): Promise<Alert[]> {
  const { items } = await standIns.get<{ items: { alert: Alert }[] }>(
    `push/messages?token=${token}`,
  );
  return items.map(({ alert }) => alert);
}

test('acceptance check 1: a fresh install has no alerts and has not asked for permission', async ({
  page,
  openApp,
}) => {
  const alerts = new AlertsPage(page);
  await openApp();

  await alerts.tab.tap();

  await expect(alerts.emptyState).toBeVisible();
  await expect(new PushSystem(page).permissionDialog).toBeHidden();
});

test('acceptance check 6: a denied permission shows a banner and sends no token', async ({
  page,
  openApp,
}) => {
  const settings = new SettingsPage(page);
  const urlsWithToken: string[] = [];
  page.on('request', (request) => {
    if (request.headers().authorization) urlsWithToken.push(request.url());
  });
  await openApp('/settings');

  await settings.masterSwitch.tap();
  await new PushSystem(page).answerPrompt('Deny');

  await expect(settings.blockedBanner).toContainText('Open system settings');
  await expect(settings.masterSwitch).not.toBeChecked();
  expect(urlsWithToken).toEqual([]);
});

test('acceptance check 7: switching off deletes the token record', async ({
  page,
  openApp,
  request,
}) => {
  const settings = new SettingsPage(page);
  await openApp('/settings');
  const token = await settings.enableAlerts();
  expect(await getRecordStatus(request, token)).toBe(200);

  await settings.masterSwitch.tap();

  await expect(settings.nothingStoredStatus).toBeVisible();
  expect(await getRecordStatus(request, token)).toBe(404);
});

test('switching off while offline deletes the record after reconnecting', async ({
  page,
  openApp,
  request,
  context,
}) => {
  const settings = new SettingsPage(page);
  await openApp('/settings');
  const token = await settings.enableAlerts();

  await context.setOffline(true);
  await settings.masterSwitch.tap();
  await expect(page.getByText('Your record will be deleted as soon as')).toBeVisible();
  await context.setOffline(false);

  await expect(settings.nothingStoredStatus).toBeVisible(PIPELINE_TIMEOUT);
  expect(await getRecordStatus(request, token)).toBe(404);
});

test('an alert that was pushed while the app was closed is recovered and opens its chart', async ({
  page,
  openApp,
  standIns,
}) => {
  const alerts = new AlertsPage(page);
  await openApp('/settings');
  const token = await new SettingsPage(page).enableAlerts();
  await page.goto('about:blank');

  await standIns.post('whale-trades', {
    symbol: 'ADAUSDT',
    notionalUsd: 6_000_000,
    openInterestChangePct: 0.5,
  });
  await expect
    .poll(() => listPushes(standIns, token), PIPELINE_TIMEOUT)
    .toContainEqual(expect.objectContaining({ type: 'whaleLongEntry', symbol: 'ADAUSDT' }));
  await openApp('/alerts');

  await alerts.rows.filter({ hasText: 'ADA whale long entry' }).tap();
  await expect(page.getByRole('img', { name: /^ADA candlestick chart/ })).toBeVisible();
});

test('acceptance check 8: the 15-minute lead pushes once, and a result push follows', async ({
  page,
  openApp,
  advanceClock,
  standIns,
  request,
}) => {
  test.slow();
  const card = page.getByTestId('indicator-cpi');
  const alerts = new AlertsPage(page);
  const { releaseAt } = await standIns.post<{ releaseAt: number }>('calendar/schedule', {
    indicatorCode: 'cpi',
    inMinutes: 50,
    isWithheld: true,
  });
  const advanceClockTo = async (time: number) =>
    advanceClock(time - (await standIns.getServerTime()));
  await expect.poll(() => getNextCpiRelease(request), PIPELINE_TIMEOUT).toBe(releaseAt);
  await openApp('/settings');
  const token = await new SettingsPage(page).enableAlerts();
  const listCalendarPushes = async () =>
    (await listPushes(standIns, token)).filter(({ indicatorCode }) => indicatorCode !== null);

  await advanceClockTo(releaseAt - 45 * MINUTE_MS);
  await page.getByRole('tab', { name: 'Home' }).tap();
  await page.getByRole('button', { name: 'Show all 15' }).tap();
  await expect(card.getByText('45 min', { exact: true })).toBeVisible();
  await card.getByRole('button', { name: /^Alerts for/ }).tap();
  await new IndicatorAlertSheet(page).saveLead('15 min before');
  expect(await listCalendarPushes()).toEqual([]);

  await advanceClockTo(releaseAt - 15 * MINUTE_MS);
  await expect.poll(listCalendarPushes, PIPELINE_TIMEOUT).toHaveLength(1);

  await advanceClockTo(releaseAt);
  await expect(card).toContainText('Released – awaiting value');
  await standIns.post('calendar/publish', { indicatorCode: 'cpi' });
  await expect.poll(listCalendarPushes, PIPELINE_TIMEOUT).toMatchObject([
    {
      type: 'indicatorReminder',
      indicatorCode: 'cpi',
      title: expect.stringContaining('in 15 min'),
    },
    { type: 'indicatorResult', indicatorCode: 'cpi' },
  ]);

  await alerts.tab.tap();
  await expect(alerts.rows.filter({ hasText: 'CPI' })).toHaveText([/released/, /in 15 min/]);
  await alerts.rows.filter({ hasText: 'released' }).tap();
  await expect(card.getByRole('button', { expanded: true })).toBeVisible();
});
