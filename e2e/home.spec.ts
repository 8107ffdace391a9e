import AxeBuilder from '@axe-core/playwright';
import type { APIRequestContext, Request } from '@playwright/test';

import type { Indicator, IndicatorCode, NewsItem, ReleaseRecord } from '../src/services/api/types';
import { HomePage } from './pages/HomePage';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

const MINUTE_MS = 60_000;
/** The server's workers fetch a schedule, a value or BTC's prices within this time. */
const PIPELINE_TIMEOUT = { timeout: 90_000 };

async function fetchItems<Item>(request: APIRequestContext, path: string): Promise<Item[]> {
  const response = await request.get(API_URL + path, { failOnStatusCode: true });
  return ((await response.json()) as { items: Item[] }).items;
}

async function fetchIndicator(request: APIRequestContext, code: IndicatorCode) {
  const indicators = await fetchItems<Indicator>(request, '/v1/indicators');
  return indicators.find((indicator) => indicator.code === code);
}

/** A new database measures BTC's moves after it has the values. */
async function waitForReactions(request: APIRequestContext, code: IndicatorCode): Promise<void> {
  async function countMeasuredReleases(): Promise<number> {
    const records = await fetchItems<ReleaseRecord>(request, `/v1/indicators/${code}/releases`);
    return records.filter(({ btcPre60Pct }) => btcPre60Pct !== null).length;
  }
  await expect.poll(countMeasuredReleases, PIPELINE_TIMEOUT).toBe(12);
}

test('the summary shows its figures and credits', async ({ page, openApp }) => {
  const home = new HomePage(page);
  await openApp();

  await expect(home.summary.getByRole('img', { name: /index: \d+ out of 100, \w+/ })).toBeVisible();
  await expect(home.summary.getByText(/^\d+\.\d%$/)).toHaveCount(3);
  await expect(home.summary.getByText(/^₩[\d,]+$/)).toBeVisible();
  await expect(home.summary).toContainText('Demo Sentiment');
});

test('acceptance check 8: a card shows "45 min", awaits the value and then shows it', async ({
  page,
  openApp,
  advanceClock,
  standIns,
  request,
}) => {
  test.slow();
  const home = new HomePage(page);
  const card = home.getCard('ppi');
  const { releaseAt } = await standIns.post<{ releaseAt: number }>('calendar/schedule', {
    indicatorCode: 'ppi',
    inMinutes: 47,
    isWithheld: true,
  });
  const advanceClockTo = async (time: number) =>
    advanceClock(time - (await standIns.getServerTime()));
  await expect
    .poll(async () => (await fetchIndicator(request, 'ppi'))?.nextReleaseAt, PIPELINE_TIMEOUT)
    .toBe(releaseAt);
  await openApp();
  await home.showAllIndicators();

  await advanceClockTo(releaseAt - 45 * MINUTE_MS);
  await expect(card.getByText('45 min', { exact: true })).toBeVisible();

  await advanceClockTo(releaseAt);
  await expect(card.getByText('Released – awaiting value')).toBeVisible();

  await standIns.post('calendar/publish', { indicatorCode: 'ppi' });
  await expect(card.getByText(/Latest\s-?\d\.\d%/)).toBeVisible(PIPELINE_TIMEOUT);
});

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
  await home.folderButton.tap();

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
  request,
}) => {
  const home = new HomePage(page);
  const card = home.getCard('nonfarmPayrolls');
  await waitForReactions(request, 'nonfarmPayrolls');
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

test('a link to an indicator expands its card and scrolls to it', async ({
  page,
  openApp,
  request,
}) => {
  const { code } = (await fetchItems<Indicator>(request, '/v1/indicators')).at(-1)!;
  const card = new HomePage(page).getCard(code);

  await openApp(`/?indicatorCode=${code}`);

  await expect(card.getByTestId('release-row').first()).toBeInViewport();
  await expect(card.getByRole('button', { name: /^Alerts for/ })).toBeInViewport();
});

test('scrolling the news reaches items beyond the first page', async ({
  page,
  openApp,
  request,
}) => {
  const home = new HomePage(page);
  const { title } = (await fetchItems<NewsItem>(request, '/v1/news?limit=30')).at(-1)!;
  await openApp();
  await home.scrollToNews();

  await expect
    .poll(
      async () => {
        await home.list.evaluate((element) => element.scrollBy(0, 300));
        return home.newsRows.getByTestId('news-title').allInnerTexts();
      },
      { intervals: [100] },
    )
    .toContain(title);
});

test('a tapped story opens in the in-app browser, which closes to the same position', async ({
  page,
  openApp,
}) => {
  const home = new HomePage(page);
  await openApp();
  await home.scrollToNews();
  const title = await home.newsRows.first().getByTestId('news-title').innerText();

  await home.newsRows.first().tap();

  await expect(page.frameLocator('iframe').getByRole('heading')).toHaveText(title);
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(home.newsHeader).toBeInViewport();
});

for (const colorScheme of ['dark', 'light'] as const) {
  test(`axe finds no violation on Home in the ${colorScheme} theme`, async ({ page, openApp }) => {
    const home = new HomePage(page);
    await page.emulateMedia({ colorScheme });
    await openApp();
    await home.indicatorCards.first().getByRole('button').first().tap();
    await home.calendar.getByTestId('release-row').first().waitFor();
    await home.scrollToNews();

    const { violations } = await new AxeBuilder({ page })
      .include('[data-testid=home-list]')
      .analyze();

    expect(violations).toEqual([]);
  });
}
