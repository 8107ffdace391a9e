import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import '../../src/i18n/i18n';
import { hydratePersistedStores } from '../../src/services/storage/createPersistedStore';
import { resetDevice } from '../device';

configure({ asyncUtilTimeout: 30_000 });

// Queries notify their components from a timer, which is outside the `act` scope of any test step.
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  resetDevice();
  await AsyncStorage.clear();
  await hydratePersistedStores();
});

afterEach(() => {
  jest.useRealTimers();
});
