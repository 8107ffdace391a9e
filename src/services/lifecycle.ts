import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { syncLanguage } from '../i18n/i18n';
import type { Services } from './services';

/** Ties the services to the app's state and the network. Returns the function that stops them. */
export function startServices({
  deviceSync,
  liveConnection,
  queryPersister,
}: Services): () => void {
  // NetInfo's reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  function updateConnection(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) liveConnection.start();
    else liveConnection.stop();
  }

  const stopPersisting = queryPersister.start();
  let networkType: string | undefined;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    // A socket of the previous network stays open, but receives nothing, until its ping times out.
    if (networkType !== undefined && type !== networkType) liveConnection.stop();
    networkType = type;
    onlineManager.setOnline(isConnected !== false);
    updateConnection();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // iOS reports `inactive` while the app is still visible, such as behind a permission prompt.
    focusManager.setFocused(appState !== 'background');
    // Android keeps the app running when the user changes its language in the system settings.
    if (appState === 'active') syncLanguage();
    else queryPersister.flush();
    updateConnection();
  });
  updateConnection();
  const stopSyncing = deviceSync.start();

  return () => {
    stopSyncing();
    appStateSubscription.remove();
    stopWatchingNetwork();
    stopPersisting();
    liveConnection.stop();
  };
}
