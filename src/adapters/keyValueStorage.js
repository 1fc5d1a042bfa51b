import AsyncStorage from '@react-native-async-storage/async-storage';

/** Unencrypted strings. Android limits it to 6 MB in total and 2 MB per entry. */
export const keyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
