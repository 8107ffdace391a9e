import AxeBuilder from '@axe-core/playwright';

import type { Indicator, NewsItem } from '../src/services/api/types';
import { HomePage } from './pages/HomePage';
import { expect, test } from './support/fixtures';

test('the summary shows its figures and credits', async ({ page, openApp }) => {
  const home = new HomePage(page);
  await openApp();

  await expect(home.summary.getByRole('img', { name: /index: \d+ out of 100, \w+/ })).toBeVisible();
  await expect(home.summary.getByText(/^\d+\.\d%$/)).toHaveCount(3);
  await expect(home.summary.getByText(/^₩[\d,]+$/)).toBeVisible();
  await expect(home.summary).toContainText('Demo Sentiment');
});

test('a link to an indicator expands its card and scrolls to it', async ({
  page,
  openApp,
  serverApi,
}) => {
  const { code } = (await serverApi.listItems<Indicator>('/v1/indicators')).at(-1)!;
  const card = new HomePage(page).getCard(code);

  await openApp(`/?indicatorCode=${code}`);

  await expect(card.getByTestId('release-row').first()).toBeInViewport();
  await expect(card.getByRole('button', { name: /^Alerts for/ })).toBeInViewport();
});

test('scrolling the news reaches items beyond the first page', async ({
  page,
  openApp,
  serverApi,
}) => {
  const home = new HomePage(page);
  const { title } = (await serverApi.listItems<NewsItem>('/v1/news?limit=30')).at(-1)!;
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
