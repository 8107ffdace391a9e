import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { hydratePersistedStores } from '../../src/services/storage/createPersistedStore';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  await AsyncStorage.clear();
  await hydratePersistedStores();
});
