import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StoredValue<Value> {
  read(): Promise<Value>;
  write(value: Value): Promise<void>;
}

/** Defines a JSON value in the phone's storage. */
export function defineStoredValue<Value>(
  key: string,
  defaultValue: Value,
): StoredValue<Value> {
  return {
    async read() {
      return JSON.parse(
        (await AsyncStorage.getItem(key)) ?? JSON.stringify(defaultValue),
      );
    },
    write: value => AsyncStorage.setItem(key, JSON.stringify(value)),
  };
}
