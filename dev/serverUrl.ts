import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = 8000;
const STORAGE_KEY = 'tidemark.dev.serverUrl';

/** Reads the page's `?server=` parameter. sessionStorage keeps it across navigation and reloads. */
function getBrowserOverride(): string | null {
  const parameter = new URLSearchParams(window.location.search).get('server');
  if (parameter) sessionStorage.setItem(STORAGE_KEY, parameter);
  return sessionStorage.getItem(STORAGE_KEY);
}

export function getDevServerUrl(): string {
  const isBrowser = Platform.OS === 'web';
  const host = isBrowser
    ? window.location.hostname
    : (Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost');
  return (
    (isBrowser && getBrowserOverride()) ||
    process.env.EXPO_PUBLIC_DEV_SERVER_URL ||
    `http://${host}:${API_PORT}`
  );
}

/** The stand-ins' control server listens on the port after the API's. */
export function getControlUrl(serverUrl: string): string {
  const { protocol, hostname, port } = new URL(serverUrl);
  return `${protocol}//${hostname}:${Number(port) + 1}`;
}
