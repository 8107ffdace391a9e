import type { QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { ComponentType, Ref } from 'react';
import type { WebView, WebViewProps } from 'react-native-webview';

import type { ApiClient } from './api/client';
import { createQueryClient } from './query/queryClient';
import { QueryPersister } from './query/QueryPersister';
import { LiveConnection } from './socket/LiveConnection';
import type { Socket } from './socket/socket';

export type WebViewHandle = Pick<WebView, 'goBack' | 'reload'>;
export type WebViewComponent = ComponentType<WebViewProps & { ref?: Ref<WebViewHandle> }>;

/** What an entry point chooses: everything that reaches outside the app. */
export interface Adapters {
  serverUrl: string;
  api: ApiClient;
  socket: Socket;
  WebView: WebViewComponent;
}

export interface Services {
  api: ApiClient;
  liveConnection: LiveConnection;
  queryClient: QueryClient;
  queryPersister: QueryPersister;
  WebView: WebViewComponent;
}

export function createServices({ serverUrl, api, socket, WebView }: Adapters): Services {
  const queryClient = createQueryClient();
  const cacheVersion = `${Constants.expoConfig?.version} ${serverUrl}`;
  return {
    api,
    liveConnection: new LiveConnection(socket, () => void queryClient.invalidateQueries()),
    queryClient,
    queryPersister: new QueryPersister(queryClient, cacheVersion),
    WebView,
  };
}
