import type { App } from './App';
import type { Scene } from './scene';

interface DataScreen {
  /** Opens the screen, without waiting for its data. */
  open: (app: App) => Promise<void>;
  waitForData: (app: App) => Promise<void>;
  /** The API paths that stall or fail; all by default. */
  path?: string;
}

/** The states that every screen with server data has. */
export function createDataScenes({ open, waitForData, path }: DataScreen) {
  async function loaded(app: App): Promise<void> {
    await open(app);
    await waitForData(app);
  }

  return {
    loaded,
    async loading(app) {
      await app.network.stallRequests(path);
      await open(app);
      await app.waitForSkeleton();
    },
    async error(app) {
      const { retry, tryAgain } = app.messages.common.actions;
      await app.network.failRequests(path);
      await open(app);
      const retryButton = app.getControl('button', retry).or(app.getControl('button', tryAgain));
      await retryButton.first().waitFor();
      // Each section fails after its own retries.
      if (path === undefined) await app.waitUntilLoaded();
    },
    async offline(app) {
      await loaded(app);
      await app.network.goOffline();
      await app.waitForText(app.messages.common.dataStatus.offline);
    },
  } satisfies Record<string, Scene>;
}

/** Adds the states of a screen with live updates. */
export function createLiveScenes(screen: DataScreen) {
  const scenes = createDataScenes(screen);

  return {
    ...scenes,
    async reconnecting(app) {
      await scenes.loaded(app);
      await app.network.dropSocket();
      await app.getControl('status', app.messages.common.status.reconnecting).waitFor();
    },
    async stale(app) {
      await app.network.markSourcesStale();
      await scenes.loaded(app);
      await app.waitForText(app.messages.common.dataStatus.delayed);
    },
  } satisfies Record<string, Scene>;
}
