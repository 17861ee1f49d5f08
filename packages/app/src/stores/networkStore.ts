import { create } from "zustand";

import type { ConnectionType } from "../adapters/types";

interface NetworkState {
  /** A hint: with one bar of signal the phone reports a connection and requests hang. */
  connectionType: ConnectionType;
}

export const useNetworkStore = create<NetworkState>(() => ({ connectionType: "none" }));

export function isOnline(): boolean {
  return useNetworkStore.getState().connectionType !== "none";
}

export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.connectionType !== "none");
}
