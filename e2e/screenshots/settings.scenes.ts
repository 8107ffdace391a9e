import type { App } from './App';
import { createDataScenes } from './commonScenes';
import { defineScenes } from './scene';

async function openDeliverySheet(app: App, title: string): Promise<void> {
  await app.enableAlerts();
  await app.openSheet('button', title);
}

defineScenes('settings', {
  async 'alerts-off'(app) {
    await app.open('/settings');
    await app.waitForText(app.messages.settings.sources.updated);
  },
  async loaded(app) {
    await app.enableAlerts();
    await app.getText(app.messages.settings.push.previewLoading).waitFor({ state: 'hidden' });
  },
  async delivery(app) {
    await app.enableAlerts();
    return app.getText(app.messages.settings.sections.delivery);
  },
  async loading(app) {
    await app.network.stallRequests();
    await app.requestAlerts('Allow');
    await app.waitForText(app.messages.settings.push.turningOn);
  },
  async error(app) {
    await app.network.failRequests();
    await app.requestAlerts('Allow');
    await app.waitForText(app.messages.alerts.enableError.title);
  },
  async offline(app) {
    const { push, types } = app.messages.settings;
    await app.enableAlerts();
    await app.network.goOffline();
    await app.tapControl('switch', types.whaleLongEntry);
    await app.waitForText(push.unsavedTitle);
  },
  async blocked(app) {
    await app.requestAlerts('Deny');
    await app.waitForText(app.messages.alerts.blocked.title);
  },
  'min-amount-sheet': (app) => openDeliverySheet(app, app.messages.settings.minAmount.title),
  'grouping-sheet': (app) => openDeliverySheet(app, app.messages.settings.grouping.title),
  async 'quiet-hours-sheet'(app) {
    const { title } = app.messages.settings.quietHours;
    await openDeliverySheet(app, title);
    await app.tapControl('switch', title, app.sheet);
  },
  async 'language-sheet'(app) {
    await app.open('/settings');
    await app.openSheet('button', app.messages.settings.language.title);
  },
});

const alertCoins = createDataScenes({
  open: (app) => app.open('/settings/coins'),
  waitForData: (app) => app.getControl('checkbox', 'BTC').waitFor(),
});

defineScenes('alert-coins', {
  loaded: alertCoins.loaded,
  loading: alertCoins.loading,
  error: alertCoins.error,
  async empty(app) {
    await alertCoins.loaded(app);
    await app.page.getByRole('searchbox').fill('no such coin');
    await app.waitForText(app.messages.settings.coins.noMatch);
  },
});

defineScenes(
  'watched-conditions',
  createDataScenes({
    open: (app) => app.open('/settings/conditions'),
    waitForData: (app) => app.waitForText(app.messages.settings.conditions.whaleTitle),
  }),
);

defineScenes('stored-data', {
  ...createDataScenes({
    async open(app) {
      await app.enableAlerts();
      await app.tapControl('button', app.messages.settings.storedData.title);
    },
    waitForData: (app) => app.waitForText(app.messages.settings.storedData.token),
  }),
  // The registration must succeed before the requests stall or fail.
  async loading(app) {
    await app.enableAlerts();
    await app.network.stallRequests();
    await app.open('/settings/stored-data');
    await app.waitForSkeleton();
  },
  async error(app) {
    await app.enableAlerts();
    await app.network.failRequests();
    await app.tapControl('button', app.messages.settings.storedData.title);
    await app.waitForText(app.messages.common.loadError.title);
  },
  async empty(app) {
    await app.open('/settings/stored-data');
    await app.waitForText(app.messages.settings.storedData.emptyTitle);
  },
});

const dataSources = createDataScenes({
  open: (app) => app.open('/settings/sources'),
  waitForData: (app) => app.waitForText(app.messages.settings.sources.intro),
});

defineScenes('data-sources', {
  ...dataSources,
  async stale(app) {
    await app.network.markSourcesStale();
    await dataSources.loaded(app);
  },
});

defineScenes('about', {
  async loaded(app) {
    await app.open('/settings/about');
    await app.waitForText(app.messages.settings.about.tagline);
  },
});
