import * as Localization from 'expo-localization';

import { createTestServices } from '../../test/createTestServices';
import { setAppState } from '../../test/device';
import { startServices } from '../services/lifecycle';
import { i18n } from './i18n';

test('a device language that changed in the background applies on resume', () => {
  jest.useFakeTimers();
  const stopServices = startServices(createTestServices({}).services);
  setAppState('background');
  jest.spyOn(Localization, 'getLocales').mockReturnValue([{ languageCode: 'ko' }] as never);

  setAppState('active');
  stopServices();

  expect(i18n.language).toBe('ko');
});
