import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { tokenStore } from '../../src/platform/tokenStore';

// React Native loads its modules lazily, so the first render includes their Babel transform.
jest.setTimeout(120_000);

beforeEach(async () => {
  jest.clearAllTimers();
  onlineManager.setOnline(true);
  await Promise.all([AsyncStorage.clear(), tokenStore.clear()]);
});
