import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from "expo-network";

import type { ConnectionType, NetworkAdapter } from "../types";

/** Any other connection, such as a VPN, may be metered, so it counts as cellular. */
const UNMETERED_TYPES = [NetworkStateType.WIFI, NetworkStateType.ETHERNET];

function toConnectionType({ type, isConnected }: NetworkState): ConnectionType {
  if (type === NetworkStateType.NONE || isConnected === false) return "none";
  return type && UNMETERED_TYPES.includes(type) ? "wifi" : "cellular";
}

export function createNetworkAdapter(): NetworkAdapter {
  const listeners = new Set<(connectionType: ConnectionType) => void>();
  // Never removed, because iOS sends no events to a listener that is added after a removal.
  addNetworkStateListener((state) =>
    listeners.forEach((listener) => listener(toConnectionType(state))),
  );

  return {
    getConnectionType: async () => toConnectionType(await getNetworkStateAsync()),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
