import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns every stored key and value as one string. */
export async function dumpStorage(): Promise<string> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('\n');
}
