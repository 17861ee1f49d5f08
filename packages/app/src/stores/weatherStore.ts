import type { WeatherSnapshot } from "@sassafras/shared/api";
import { create } from "zustand";

interface WeatherState {
  snapshotsByPreserveId: Record<string, WeatherSnapshot>;
  /** Whether the last request for each preserve failed, or gave a snapshot too old to show. */
  hasFailedByPreserveId: Record<string, boolean>;
}

export const useWeatherStore = create<WeatherState>(() => ({
  snapshotsByPreserveId: {},
  hasFailedByPreserveId: {},
}));

/** Keeps the newer of snapshot and the stored one, since replies can arrive out of order. */
export function putSnapshot(snapshot: WeatherSnapshot): void {
  useWeatherStore.setState(({ snapshotsByPreserveId }) => {
    const stored = snapshotsByPreserveId[snapshot.preserveId];
    if (stored && Date.parse(stored.fetchedAt) > Date.parse(snapshot.fetchedAt)) return {};
    return { snapshotsByPreserveId: { ...snapshotsByPreserveId, [snapshot.preserveId]: snapshot } };
  });
}

export function setHasFailed(preserveId: string, hasFailed: boolean): void {
  useWeatherStore.setState(({ hasFailedByPreserveId }) => ({
    hasFailedByPreserveId: { ...hasFailedByPreserveId, [preserveId]: hasFailed },
  }));
}
