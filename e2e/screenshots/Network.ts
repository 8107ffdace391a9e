import type { Page, WebSocketRoute } from '@playwright/test';

import type { components } from '../../src/services/api/schema';
import { API_URL, CONTROL_URL } from '../support/addresses';

const SOCKET_EVENT_PREFIX = '42[';
const STALE_AGE_MS = 40 * 60_000;

/** Controls what one page receives from the server. Each `path` is matched after `/v1/`. */
export class Network {
  private readonly sockets: WebSocketRoute[] = [];
  private isSocketRefused = false;

  private constructor(private readonly page: Page) {}

  /** Drops live events and pushes, so that all images of a scene show the same data. */
  static async attach(page: Page): Promise<Network> {
    const network = new Network(page);
    await page.route(`${CONTROL_URL}/push/**`, (route) => route.abort());
    await page.routeWebSocket(/socket\.io/, async (socket) => {
      if (network.isSocketRefused) return socket.close();
      network.sockets.push(socket);
      socket.connectToServer().onMessage((message) => {
        if (!message.toString().startsWith(SOCKET_EVENT_PREFIX)) socket.send(message);
      });
    });
    return network;
  }

  /** From the next page load, matching requests never settle: they ignore the app's timeout. */
  async stallRequests(path = ''): Promise<void> {
    await this.page.addInitScript((source) => {
      const { fetch } = window;
      window.fetch = (request, init) =>
        request instanceof Request && new RegExp(source).test(request.url)
          ? new Promise(() => {})
          : fetch(request, init);
    }, createUrlPattern(path).source);
  }

  async failRequests(path = ''): Promise<void> {
    await this.page.route(createUrlPattern(path), (route) =>
      route.fulfill({ status: 500, json: {} }),
    );
  }

  async editResponses<Body>(path: string, edit: (body: Body) => object): Promise<void> {
    await this.page.route(createUrlPattern(path), async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: edit(await response.json()) });
    });
  }

  async emptyLists(path: string): Promise<void> {
    await this.editResponses(path, () => ({ items: [], nextCursor: null }));
  }

  async markSourcesStale(): Promise<void> {
    const updatedAt = Date.now() - STALE_AGE_MS;
    await this.editResponses<components['schemas']['SourceList']>('sources', (body) => ({
      ...body,
      items: body.items.map((source) => ({ ...source, isStale: true, updatedAt })),
    }));
  }

  /** Makes the history recover every stored alert, also those from before the registration. */
  async recoverPastAlerts(): Promise<void> {
    await this.page.route(createUrlPattern('alert-matches'), (route) => {
      const { settings, limit } = route.request().postDataJSON();
      const since = Date.now() - 24 * 60 * 60_000;
      return route.continue({ postData: { settings, limit, since } });
    });
  }

  async dropSocket(): Promise<void> {
    this.isSocketRefused = true;
    await Promise.all(this.sockets.map((socket) => socket.close()));
  }

  async goOffline(): Promise<void> {
    await this.page.context().setOffline(true);
  }
}

function createUrlPattern(path: string): RegExp {
  return new RegExp(`^${API_URL}/v1/(${path})`);
}
