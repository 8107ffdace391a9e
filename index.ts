import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { WebView } from 'react-native-webview';

import { App } from './App';
import { InvalidServerUrlPage } from './src/pages/InvalidServerUrlPage';
import { createApiClient } from './src/services/api/client';
import { parseServerUrl } from './src/services/api/serverUrl';
import { ExpoPushGateway } from './src/services/push/ExpoPushGateway';
import { createServices, type WebViewComponent } from './src/services/services';
import { createSocket } from './src/services/socket/socket';

const serverUrl = parseServerUrl(Constants.expoConfig?.extra?.serverUrl);

if (serverUrl === null) {
  registerRootComponent(InvalidServerUrlPage);
} else {
  const api = createApiClient(serverUrl, fetch);
  const services = createServices({
    serverUrl,
    api,
    socket: createSocket(serverUrl),
    pushGateway: new ExpoPushGateway(api),
    WebView: WebView as WebViewComponent,
  });
  void preventAutoHideAsync();
  registerRootComponent(() => createElement(App, { services }));
}
