// The session token's home on a phone: the keychain or keystore.
import * as SecureStore from 'expo-secure-store';

export const secrets = {
  // An unreadable keystore means signing in again, not an app that never opens.
  read: (key: string) => SecureStore.getItemAsync(key).catch(() => null),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value),
  erase: (key: string) => SecureStore.deleteItemAsync(key),
};
