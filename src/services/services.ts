import type { QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { ComponentType, Ref } from 'react';
import type { WebView, WebViewProps } from 'react-native-webview';

import { DeviceSync } from './alerts/DeviceSync';
import type { ApiClient } from './api/client';
import type { PushGateway } from './push/PushGateway';
import { createQueryClient } from './query/queryClient';
import { QueryPersister } from './query/QueryPersister';
import { LiveConnection } from './socket/LiveConnection';
import type { Socket } from './socket/socket';

export type WebViewHandle = Pick<WebView, 'goBack'>;
export type WebViewComponent = ComponentType<WebViewProps & { ref?: Ref<WebViewHandle> }>;

/** What an entry point chooses: everything that reaches outside the app. */
export interface Adapters {
  serverUrl: string;
  api: ApiClient;
  socket: Socket;
  pushGateway: PushGateway;
  WebView: WebViewComponent;
}

export interface Services {
  api: ApiClient;
  deviceSync: DeviceSync;
  liveConnection: LiveConnection;
  pushGateway: PushGateway;
  queryClient: QueryClient;
  queryPersister: QueryPersister;
  WebView: WebViewComponent;
}

export function createServices(adapters: Adapters): Services {
  const { serverUrl, api, socket, pushGateway, WebView } = adapters;
  const queryClient = createQueryClient();
  const cacheVersion = `${Constants.expoConfig?.version} ${serverUrl}`;
  return {
    api,
    deviceSync: new DeviceSync(pushGateway, api),
    liveConnection: new LiveConnection(socket, () => void queryClient.invalidateQueries()),
    pushGateway,
    queryClient,
    queryPersister: new QueryPersister(queryClient, cacheVersion),
    WebView,
  };
}
