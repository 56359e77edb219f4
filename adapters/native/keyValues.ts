import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../src/services/persistence';

export const keyValues: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
};
