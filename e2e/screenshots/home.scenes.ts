import type { MarketSummary } from '../../src/services/api/types';
import type { App } from './App';
import { createDataScenes, createLiveScenes } from './commonScenes';
import { defineScenes } from './scene';

const RELEASES_PATH = 'indicators/\\w+/releases';

const home = createLiveScenes({
  open: (app) => app.open('/'),
  async waitForData(app) {
    await app.waitForTestId('summary');
    await app.waitForTestId(/^indicator-/);
  },
});

const getFirstCard = (app: App) => app.page.getByTestId(/^indicator-/).first();
const getNewsHeader = (app: App) => app.page.getByTestId('news-header').first();

async function expandCard(app: App): Promise<void> {
  await home.loaded(app);
  await getFirstCard(app).getByRole('button', { expanded: false }).tap();
}

async function scrollToNews(app: App): Promise<void> {
  await home.loaded(app);
  await getNewsHeader(app).evaluate((element) => element.scrollIntoView());
}

async function openAlertSheet(app: App): Promise<void> {
  await app.openSheet('button', app.messages.home.calendar.alertsOff);
}

defineScenes('home', {
  ...home,
  async empty(app) {
    await app.network.emptyLists('indicators|news');
    await app.network.editResponses<MarketSummary>('summary', (summary) =>
      Object.fromEntries(Object.keys(summary).map((key) => [key, null])),
    );
    await app.open('/');
    await app.waitForText(app.messages.home.summary.waiting);
    await app.waitUntilLoaded();
  },
  async 'info-sheet'(app) {
    await home.loaded(app);
    await app.openSheet('button', app.messages.common.about);
  },
});

const releases = createDataScenes({
  path: RELEASES_PATH,
  open: expandCard,
  waitForData: (app) => app.waitForTestId('release-row'),
});

defineScenes('indicator', {
  async loaded(app) {
    await releases.loaded(app);
    await app.page.getByTestId('release-row').nth(1).tap();
    return getFirstCard(app);
  },
  loading: (app) => releases.loading(app).then(() => getFirstCard(app)),
  error: (app) => releases.error(app).then(() => getFirstCard(app)),
  async empty(app) {
    await app.network.emptyLists(RELEASES_PATH);
    await expandCard(app);
    await app.waitForText(app.messages.home.releases.empty);
    return getFirstCard(app);
  },
});

defineScenes('indicator-alert-sheet', {
  async 'alerts-off'(app) {
    await home.loaded(app);
    await openAlertSheet(app);
  },
  async loaded(app) {
    await app.enableAlerts();
    await app.tapControl('tab', app.messages.common.tabs.home);
    await openAlertSheet(app);
    await app.tapControl('checkbox', app.messages.alerts.sheet.leads.lead15);
  },
  async error(app) {
    await app.enableAlerts();
    await app.network.failRequests('device');
    await app.tapControl('tab', app.messages.common.tabs.home);
    await openAlertSheet(app);
    await app.tapControl('checkbox', app.messages.alerts.sheet.leads.lead15);
    await app.tapControl('button', app.messages.common.actions.save, app.sheet);
    await app.waitForText(app.messages.alerts.sheet.saveFailedTitle);
  },
});

const news = createDataScenes({
  path: 'news',
  open: scrollToNews,
  waitForData: (app) => app.waitForTestId('news-row'),
});

defineScenes('news', {
  async loaded(app) {
    await news.loaded(app);
    await app.tapControl('button', app.messages.home.news.saveItem);
    return getNewsHeader(app);
  },
  loading: (app) => news.loading(app).then(() => getNewsHeader(app)),
  error: (app) => news.error(app).then(() => getNewsHeader(app)),
  offline: (app) => news.offline(app).then(() => getNewsHeader(app)),
  async empty(app) {
    await news.loaded(app);
    await app.tapControl('checkbox', app.messages.home.news.savedFilter);
    await app.waitForText(app.messages.home.news.emptySaved.title);
    return getNewsHeader(app);
  },
});

defineScenes('news-browser', {
  async loaded(app) {
    await news.loaded(app);
    await app.page.getByTestId('news-title').first().tap();
    await app.page.frameLocator('iframe').getByRole('heading').first().waitFor();
  },
  async offline(app) {
    await news.offline(app);
    await app.page.getByTestId('news-title').first().tap();
    await app.waitForText(app.messages.home.browser.offlineMessage);
  },
});
