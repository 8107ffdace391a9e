import AxeBuilder from '@axe-core/playwright';

import { AlertsPage } from './pages/AlertsPage';
import { SettingsPage } from './pages/SettingsPage';
import { expect, test } from './support/fixtures';
import { PIPELINE_TIMEOUT } from './support/ServerApi';

test('switching off while offline deletes the record after reconnecting', async ({
  page,
  openApp,
  serverApi,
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
  expect(await serverApi.getRecordStatus(token)).toBe(404);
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
    .poll(() => standIns.listPushes(token), PIPELINE_TIMEOUT)
    .toContainEqual(expect.objectContaining({ type: 'whaleLongEntry', symbol: 'ADAUSDT' }));
  await openApp('/alerts');

  await alerts.rows.filter({ hasText: 'ADA whale long entry' }).tap();
  await expect(page.getByRole('img', { name: /^ADA candlestick chart/ })).toBeVisible();
});

for (const colorScheme of ['dark', 'light'] as const) {
  test(`axe finds no violation in Settings and Alerts in the ${colorScheme} theme`, async ({
    page,
    openApp,
  }) => {
    const alerts = new AlertsPage(page);
    async function listViolations(testId: string) {
      const axe = new AxeBuilder({ page })
        .include(`[data-testid=${testId}]`)
        .include('[role=tablist]');
      return (await axe.analyze()).violations;
    }
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openApp('/settings');
    await new SettingsPage(page).enableAlerts();
    expect(await listViolations('settings-page')).toEqual([]);

    await page.getByRole('button', { name: /^Send a test notification/ }).tap();
    await alerts.tab.tap();
    await expect(alerts.rows).not.toHaveCount(0, PIPELINE_TIMEOUT);

    expect(await listViolations('alerts-page')).toEqual([]);
  });
}
