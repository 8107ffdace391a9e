import type { Request } from '@playwright/test';

import { AlertsPage } from './pages/AlertsPage';
import { CoinDetailPage } from './pages/CoinDetailPage';
import { HomePage } from './pages/HomePage';
import { IndicatorAlertSheet } from './pages/IndicatorAlertSheet';
import { PushSystem } from './pages/PushSystem';
import { SettingsPage } from './pages/SettingsPage';
import { injectWhaleTrade, WhalesPage } from './pages/WhalesPage';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { PIPELINE_TIMEOUT } from './support/ServerApi';
import { getCenter } from './support/Touchscreen';

const MINUTE_MS = 60_000;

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

test('acceptance check 2: a long press on 4h pins it, and that survives a relaunch', async ({
  page,
  touchscreen,
  openApp,
}) => {
  const coin = new CoinDetailPage(page);
  await openApp('/markets/BTCUSDT');
  await coin.waitForChart();
  await expect(coin.getTimeframe('1 hour')).toBeChecked();

  await touchscreen.press(await getCenter(coin.getTimeframe('4 hours')));
  await expect(coin.pinnedTimeframes).toHaveText(['4h']);
  await touchscreen.release();

  await expect(coin.getTimeframe('1 hour')).toBeChecked();
  await openApp('/markets/BTCUSDT');
  await expect(coin.pinnedTimeframes).toHaveText(['4h']);
});

test('acceptance check 3: a futures buy of USD 2M with open interest +0.5% is a new long with a futures tag', async ({
  page,
  openApp,
  standIns,
}) => {
  const whales = new WhalesPage(page);
  await openApp('/whales');
  await whales.waitUntilLoaded();

  const trade = await injectWhaleTrade(standIns, { symbol: 'BTCUSDT', openInterestChangePct: 0.5 });

  await expect(whales.getRow(trade)).toContainText(/New long\$2\.00MFuturesOI ↑ 0\.50%/);
});

test('acceptance check 4: the same trade without open interest is a large trade with no direction', async ({
  page,
  openApp,
  standIns,
}) => {
  const whales = new WhalesPage(page);
  await openApp('/whales');
  await whales.waitUntilLoaded();

  const trade = await injectWhaleTrade(standIns, { symbol: 'BTCUSDT' });

  // A pending row reads "checking open interest", so this text is the final label.
  await expect(whales.getRow(trade)).toContainText(/Large trade\$2\.00MFuturesOI not confirmed/);
  await expect(whales.getRow(trade)).not.toContainText(/long|short|buy|sell|↑|↓/i);
});

test('acceptance check 5: a spot trade is only a buy or a sell, and the futures filter hides it', async ({
  page,
  openApp,
  standIns,
}) => {
  const whales = new WhalesPage(page);
  await openApp('/whales');
  await whales.waitUntilLoaded();

  const futuresTrade = await injectWhaleTrade(standIns, { symbol: 'SOLUSDT' });
  const spotTrade = await injectWhaleTrade(standIns, { symbol: 'BTCUSDT', market: 'spot' });
  await expect(whales.getRow(spotTrade)).toContainText(/BTCBuy\$2\.00MSpot/);

  await whales.selectOption('Futures');

  await expect(whales.getRow(futuresTrade)).toBeVisible();
  await expect(whales.getRow(spotTrade)).toBeHidden();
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
  serverApi,
}) => {
  const settings = new SettingsPage(page);
  await openApp('/settings');
  const token = await settings.enableAlerts();
  expect(await serverApi.getRecordStatus(token)).toBe(200);

  await settings.masterSwitch.tap();

  await expect(settings.nothingStoredStatus).toBeVisible();
  expect(await serverApi.getRecordStatus(token)).toBe(404);
});

test(
  'acceptance check 8: a card shows "45 min", its 15-minute lead pushes once, and a result push follows',
  { tag: '@advancesClock' },
  async ({ page, openApp, advanceClock, standIns, serverApi }) => {
    test.slow();
    const home = new HomePage(page);
    const alerts = new AlertsPage(page);
    const card = home.getCard('cpi');
    const { releaseAt } = await standIns.post<{ releaseAt: number }>('calendar/schedule', {
      indicatorCode: 'cpi',
      inMinutes: 50,
      isWithheld: true,
    });
    const advanceClockTo = async (time: number) =>
      advanceClock(time - (await standIns.getServerTime()));
    await expect.poll(() => serverApi.getNextReleaseTime('cpi'), PIPELINE_TIMEOUT).toBe(releaseAt);
    await openApp('/settings');
    const token = await new SettingsPage(page).enableAlerts();
    const listCpiPushes = async () =>
      (await standIns.listPushes(token)).filter(({ indicatorCode }) => indicatorCode !== null);
    await page.getByRole('tab', { name: 'Home' }).tap();
    await home.showAllIndicators();

    await advanceClockTo(releaseAt - 45 * MINUTE_MS);
    await expect(card.getByText('45 min', { exact: true })).toBeVisible();
    await card.getByRole('button', { name: /^Alerts for/ }).tap();
    await new IndicatorAlertSheet(page).saveLead('15 min before');
    expect(await listCpiPushes()).toEqual([]);

    await advanceClockTo(releaseAt - 15 * MINUTE_MS);
    await expect.poll(listCpiPushes, PIPELINE_TIMEOUT).toHaveLength(1);

    await advanceClockTo(releaseAt);
    await expect(card).toContainText('Released – awaiting value');
    await standIns.post('calendar/publish', { indicatorCode: 'cpi' });
    await expect.poll(listCpiPushes, PIPELINE_TIMEOUT).toMatchObject([
      {
        type: 'indicatorReminder',
        indicatorCode: 'cpi',
        title: expect.stringContaining('in 15 min'),
      },
      { type: 'indicatorResult', indicatorCode: 'cpi' },
    ]);
    await expect(card.getByText(/Latest\s-?\d\.\d%/)).toBeVisible(PIPELINE_TIMEOUT);

    await alerts.tab.tap();
    await expect(alerts.rows.filter({ hasText: 'CPI' })).toHaveText([/released/, /in 15 min/]);
    await alerts.rows.filter({ hasText: 'released' }).tap();
    await expect(card.getByRole('button', { expanded: true })).toBeVisible();
  },
);

test('acceptance check 9: a swiped item is the only one in the folder, and nothing is uploaded', async ({
  page,
  openApp,
  touchscreen,
}) => {
  const home = new HomePage(page);
  const requests: Request[] = [];
  const sentFrames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => sentFrames.push(String(payload))),
  );
  await openApp();
  await home.scrollToNews();
  const row = home.newsRows.nth(1);
  const title = await row.getByTestId('news-title').innerText();
  const headerBox = await home.newsHeader.boundingBox();
  page.on('request', (request) => requests.push(request));
  sentFrames.length = 0;

  await home.swipeLeft(row, touchscreen);
  await expect(home.folderButton).toHaveAccessibleName('Saved news (1)');
  // Chromium drops the click of a tap that directly follows a swipe.
  await home.folderButton.click();

  await expect(home.newsRows.getByTestId('news-title')).toHaveText([title]);
  expect((await home.newsHeader.boundingBox())?.y).toBe(headerBox?.y);
  expect(requests.filter((request) => request.method() !== 'GET')).toEqual([]);
  // A Socket.IO event starts with 42; the other frames are heartbeats and handshakes.
  expect(sentFrames.filter((frame) => /^42(?!\d*\["subscribe")/.test(frame))).toEqual([]);

  await page.reload();
  await home.folderButton.tap();
  await expect(home.newsRows.getByTestId('news-title')).toHaveText([title]);
});

test('acceptance check 10: an expanded card has 12 rows of three BTC changes and no verdict', async ({
  page,
  openApp,
  serverApi,
}) => {
  const home = new HomePage(page);
  const card = home.getCard('nonfarmPayrolls');
  await serverApi.waitForReactions('nonfarmPayrolls');
  await openApp();
  await home.showAllIndicators();

  await card.getByRole('button', { name: /^Nonfarm payrolls/ }).tap();

  const rows = card.getByTestId('release-row');
  // The two later windows of the newest release can still be open.
  await expect(rows).toHaveText([
    /\dK(([↑↓] )?\d+\.\d\d%|—){3}$/,
    ...Array<RegExp>(11).fill(/\dK(([↑↓] )?\d+\.\d\d%){3}$/),
  ]);
  await expect(home.calendar).not.toContainText(/consensus|forecast|expected|beat|miss/i);

  await rows.nth(5).tap();
  await expect(rows.nth(5)).toHaveAttribute('aria-expanded', 'true');
  await expect(card.getByRole('img', { name: /^BTC’s price around/ })).toBeInViewport();
});

test('acceptance check 11: in airplane mode, cached summary values show an "as of" time', async ({
  page,
  context,
  openApp,
}) => {
  const home = new HomePage(page);
  await openApp();
  await home.scrollToNews();

  // The relaunch needs the app's bundle, which a phone has installed, but no server.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await home.summary.waitFor();
  await context.setOffline(true);

  await expect(page.getByText('No connection')).toBeVisible();
  await expect(home.summary.getByText(/^₩[\d,]+$/)).toBeVisible();
  await expect(home.summary.getByText(/^as of .*\d\d:\d\d$/)).toHaveCount(3);
  await expect(home.indicatorCards).toHaveCount(5);
});
