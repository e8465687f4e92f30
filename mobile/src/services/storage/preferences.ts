import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Preference<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** A small JSON value that survives restarts, but not a reinstall. */
export function preference<Value>(key: string): Preference<Value> {
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null,
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    clear: () => AsyncStorage.removeItem(key),
  };
}
