import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { serverUrl: 'http://tidemark.test' } } },
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-webview', () => ({}));

test('a build with a server address that is not HTTPS says so instead of starting', () => {
  const [Root] = jest.mocked(registerRootComponent).mock.calls[0]!;

  render(<Root />);

  expect(screen.getByText('This build has no secure server')).toBeOnTheScreen();
  expect(screen.getByText(/TIDEMARK_SERVER_URL/)).toBeOnTheScreen();
});
