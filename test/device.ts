import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState, BackHandler, Linking, type AppStateStatus } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();
const linkListeners = new Set<(event: { url: string }) => void>();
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

export function setNetworkType(type: 'wifi' | 'cellular'): void {
  act(() =>
    networkListeners.forEach((listener) => listener({ isConnected, type } as NetInfoState)),
  );
}

export function setAppState(appState: AppStateStatus): void {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
}

/** Calls the listeners as Android does, newest first. Returns false if the app would exit. */
export function pressAndroidBack(): boolean {
  let isHandled = false;
  act(() => {
    isHandled = [...backListeners].reverse().some((listener) => listener({} as never));
  });
  return isHandled;
}

/** Sends a deep link to the running app. */
export function openLink(url: string): void {
  act(() => linkListeners.forEach((listener) => listener({ url })));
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
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) } as never;
  });
}
