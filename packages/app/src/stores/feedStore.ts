import type {
  FeedEntry,
  FeedIndex,
  Notice,
  NoticeList,
  Organization,
  PreserveBundle,
  Tagged,
} from "@sassafras/shared/api";
import { create } from "zustand";

export interface FeedState {
  index: Tagged<FeedIndex> | null;
  organization: Tagged<Organization> | null;
  notices: Tagged<NoticeList> | null;
  /** When the server last confirmed the notices, as an ISO date and time. */
  noticesCheckedAt: string | null;
  /** Sorted by name. */
  bundles: PreserveBundle[];
  hasSynchronizationFailed: boolean;
  /** False after the index request failed or was slow, whatever the phone's connection type. */
  isServerResponsive: boolean;
}

export const useFeedStore = create<FeedState>(() => ({
  index: null,
  organization: null,
  notices: null,
  noticesCheckedAt: null,
  bundles: [],
  hasSynchronizationFailed: false,
  isServerResponsive: true,
}));

const NO_NOTICES: Notice[] = [];

export function selectBundle(state: FeedState, preserveId: string): PreserveBundle | undefined {
  return state.bundles.find(({ preserve }) => preserve.id === preserveId);
}

export function selectFeedEntry(state: FeedState, preserveId: string): FeedEntry | undefined {
  return state.index?.data.preserves.find(({ id }) => id === preserveId);
}

export function useBundles(): PreserveBundle[] {
  return useFeedStore((state) => state.bundles);
}

export function useBundle(preserveId: string): PreserveBundle | undefined {
  return useFeedStore((state) => selectBundle(state, preserveId));
}

export function useNotices(): Notice[] {
  return useFeedStore((state) => state.notices?.data.notices ?? NO_NOTICES);
}

/** "ready" as soon as there is content to show, even when the last synchronization failed. */
export function useFeedStatus(): "loading" | "ready" | "failed" {
  return useFeedStore((state) => {
    if (state.bundles.length > 0 || state.index?.data.preserves.length === 0) return "ready";
    return state.hasSynchronizationFailed ? "failed" : "loading";
  });
}
