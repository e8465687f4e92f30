import * as SecureStore from 'expo-secure-store';
import type { Preference } from './preferences';

// "This device only" keeps a secret out of backups, so that it never moves to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A small JSON value in the keychain or keystore. On iOS it can outlive the app. */
export function secret<Value>(key: string): Preference<Value> {
  return {
    read: async () => JSON.parse((await SecureStore.getItemAsync(key, OPTIONS)) ?? 'null') as Value | null,
    write: (value) => SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS),
    clear: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
