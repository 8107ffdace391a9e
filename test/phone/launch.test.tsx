import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '../../App';
import { createTestServices } from '../createTestServices';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
// Any error in the first render of the navigator will do.
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  NavigationContainer() {
    throw new Error('The first render failed.');
  },
}));

test('an error in the first render hides the splash screen, which would cover its message', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.useFakeTimers();

  render(<App services={createTestServices({}).services} />);

  await screen.findByText('Something went wrong');
  expect(SplashScreen.hide).toHaveBeenCalled();
});
