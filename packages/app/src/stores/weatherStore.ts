import type { WeatherSnapshot } from "@sassafras/shared/api";
import { create } from "zustand";

/** providerDown: our server answered, with an error or with a snapshot too old to show. */
export type WeatherFailure = "unreachable" | "providerDown";

interface WeatherState {
  snapshotsByPreserveId: Record<string, WeatherSnapshot>;
  /** Null after a request that succeeded. */
  failuresByPreserveId: Record<string, WeatherFailure | null>;
}

export const useWeatherStore = create<WeatherState>(() => ({
  snapshotsByPreserveId: {},
  failuresByPreserveId: {},
}));

/** Keeps the newer of snapshot and the stored one, since replies can arrive out of order. */
export function storeSnapshot(snapshot: WeatherSnapshot): void {
  useWeatherStore.setState(({ snapshotsByPreserveId }) => {
    const stored = snapshotsByPreserveId[snapshot.preserveId];
    if (stored && Date.parse(stored.fetchedAt) > Date.parse(snapshot.fetchedAt)) return {};
    return { snapshotsByPreserveId: { ...snapshotsByPreserveId, [snapshot.preserveId]: snapshot } };
  });
}

export function setWeatherFailure(preserveId: string, failure: WeatherFailure | null): void {
  useWeatherStore.setState(({ failuresByPreserveId }) => ({
    failuresByPreserveId: { ...failuresByPreserveId, [preserveId]: failure },
  }));
}
