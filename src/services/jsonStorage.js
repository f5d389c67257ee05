import AsyncStorage from '@react-native-async-storage/async-storage';

// Resolves to null for a missing key.
export const readJson = async key =>
  JSON.parse(await AsyncStorage.getItem(key));

export const writeJson = (key, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value));
