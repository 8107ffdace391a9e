import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { App } from '../App';
import { createApiClient } from '../src/services/api/client';
import { createServices, type WebViewComponent } from '../src/services/services';
import { createSocket } from '../src/services/socket/socket';
import { IframeWebView } from './IframeWebView';
import { getDevServerUrl } from './serverUrl';

const serverUrl = getDevServerUrl();
const api = createApiClient(serverUrl, fetch);
const services = createServices({
  serverUrl,
  api,
  socket: createSocket(serverUrl),
  WebView: Platform.OS === 'web' ? IframeWebView : (WebView as WebViewComponent),
});

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
