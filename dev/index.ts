import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, Fragment } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { App } from '../App';
import { createApiClient } from '../src/services/api/client';
import { createServices, type WebViewComponent } from '../src/services/services';
import { createSocket } from '../src/services/socket/socket';
import { IframeWebView } from './IframeWebView';
import { FakePushGateway } from './push/FakePushGateway';
import { PushSystemOverlay } from './push/PushSystemOverlay';
import { RelayPushSystem } from './push/RelayPushSystem';
import { getControlUrl, getDevServerUrl } from './serverUrl';

const serverUrl = getDevServerUrl();
const api = createApiClient(serverUrl, fetch);
const pushSystem = new RelayPushSystem(getControlUrl(serverUrl));
const services = createServices({
  serverUrl,
  api,
  socket: createSocket(serverUrl),
  pushGateway: new FakePushGateway(api, pushSystem),
  WebView: Platform.OS === 'web' ? IframeWebView : (WebView as WebViewComponent),
});

void preventAutoHideAsync();
registerRootComponent(() =>
  createElement(
    Fragment,
    null,
    createElement(App, { services }),
    createElement(PushSystemOverlay, { pushSystem }),
  ),
);
