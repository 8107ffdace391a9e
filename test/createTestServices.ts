import { FakePushGateway } from '../dev/push/FakePushGateway';
import { FakePushSystem } from '../dev/push/FakePushSystem';
import { createApiClient } from '../src/services/api/client';
import { createServices } from '../src/services/services';
import { isDeviceOnline } from './device';
import { FakeApi } from './fakes/FakeApi';
import { FakeSocket } from './fakes/FakeSocket';
import { FakeWebView } from './fakes/FakeWebView';

const SERVER_URL = 'https://tidemark.test';

export interface Fakes {
  api?: FakeApi;
  socket?: FakeSocket;
  pushSystem?: FakePushSystem;
}

/** Builds the production services on top of fake adapters. */
export function createTestServices({
  api = new FakeApi(),
  socket = new FakeSocket(),
  pushSystem = new FakePushSystem(),
}: Fakes = {}) {
  const apiClient = createApiClient(SERVER_URL, (request, init) =>
    isDeviceOnline()
      ? api.fetch(request, init)
      : Promise.reject(new TypeError('Network request failed')),
  );
  const services = createServices({
    serverUrl: SERVER_URL,
    api: apiClient,
    socket,
    pushGateway: new FakePushGateway(apiClient, pushSystem),
    WebView: FakeWebView,
  });

  // Retry delays would slow each error test, and garbage-collection timers would outlive it.
  const defaults = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...defaults.queries, retry: false, gcTime: Infinity },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });

  return { services, api, socket, pushSystem };
}
