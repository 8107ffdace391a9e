import type { App } from './App';
import { defineScenes } from './scene';

async function openHistory(app: App): Promise<void> {
  await app.network.recoverPastAlerts();
  await app.enableAlerts();
  await app.tapControl('tab', app.messages.common.tabs.alerts);
  await app.waitForTestId('alert-row');
}

// The history is stored on the device, so it has no loading state.
defineScenes('alerts', {
  loaded: openHistory,
  async empty(app) {
    await app.open('/alerts');
    await app.waitForText(app.messages.alerts.empty.title);
  },
  async error(app) {
    await app.enableAlerts();
    await app.network.failRequests();
    await app.tapControl('tab', app.messages.common.tabs.alerts);
    await app.waitForText(app.messages.alerts.incomplete.title);
  },
  async offline(app) {
    await openHistory(app);
    await app.network.goOffline();
    await app.waitForText(app.messages.common.dataStatus.offline);
  },
  async 'clear-sheet'(app) {
    await openHistory(app);
    await app.openSheet('button', app.messages.alerts.clear.action);
  },
});
