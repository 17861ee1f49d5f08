import type { StoreApi } from "zustand";

const stores = new Set<StoreApi<unknown>>();

export function trackStore(store: StoreApi<unknown>) {
  stores.add(store);
  return store;
}

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
