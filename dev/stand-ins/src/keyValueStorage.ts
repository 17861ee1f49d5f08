import type { KeyValueStorageAdapter } from "@sassafras/app/src/adapters/types";

import type { DeviceStore } from "./deviceState";

/** The subset of Map that the stand-in needs, so that the preview can persist its entries. */
export interface EntryStore {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  delete: (key: string) => void;
  keys: () => Iterable<string>;
}

export interface StorageLimits {
  keyPattern: RegExp;
  maxValueLength: number;
}

/** Android cannot read a row above about 2 MB. */
export const ASYNC_STORAGE_LIMITS: StorageLimits = { keyPattern: /./, maxValueLength: 2_000_000 };
export const SECURE_STORE_LIMITS: StorageLimits = { keyPattern: /^[\w.-]+$/, maxValueLength: 2048 };

export function createKeyValueStandIn(
  device: DeviceStore,
  entries: EntryStore,
  { keyPattern, maxValueLength }: StorageLimits,
): KeyValueStorageAdapter {
  function validateKey(key: string): string {
    if (!keyPattern.test(key)) throw new Error(`key "${key}" does not match ${keyPattern}`);
    return key;
  }

  return {
    getItem: async (key) => entries.get(validateKey(key)) ?? null,
    removeItem: async (key) => void entries.delete(validateKey(key)),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(validateKey(key)) ?? null]),
    async setItem(key, value) {
      if (device.getState().isStorageFull) throw new Error("database or disk is full");
      if (value.length > maxValueLength) {
        throw new Error(`value of key "${key}" exceeds ${maxValueLength} characters`);
      }
      entries.set(validateKey(key), value);
    },
  };
}
