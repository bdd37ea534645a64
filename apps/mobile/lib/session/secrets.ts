// The session token's home on a phone: the keychain or keystore.
import * as SecureStore from 'expo-secure-store';

export const secrets = {
  read: (key: string) => SecureStore.getItemAsync(key),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value),
  erase: (key: string) => SecureStore.deleteItemAsync(key),
};
