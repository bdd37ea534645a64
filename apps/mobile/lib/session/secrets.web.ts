// Browsers have no keychain; the server's content policy keeps other scripts off this origin.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const secrets = {
  read: (key: string) => AsyncStorage.getItem(key),
  write: (key: string, value: string) => AsyncStorage.setItem(key, value),
  erase: (key: string) => AsyncStorage.removeItem(key),
};
