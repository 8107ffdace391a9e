import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const networkListeners = new Set<(state: NetInfoState) => void>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();
let isConnected = true;

export function isDeviceOnline(): boolean {
  return isConnected;
}

/** Switches airplane mode. While offline, requests of the rendered app fail. */
export function setOnline(isOnline: boolean): void {
  isConnected = isOnline;
  act(() => networkListeners.forEach((listener) => listener({ isConnected } as NetInfoState)));
}

export function setAppState(appState: AppStateStatus): void {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
}

/** Puts the device online and the app in the foreground. Runs before each test. */
export function resetDevice(): void {
  isConnected = true;
  onlineManager.setOnline(true);
  focusManager.setFocused(true);

  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener({ isConnected } as NetInfoState);
    return () => networkListeners.delete(listener);
  });
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}
