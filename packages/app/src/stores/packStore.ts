import type { PackPart } from "@sassafras/shared/api";
import { getPackState, type PackRecord, type PackState } from "@sassafras/shared/packs/packRecord";
import { create } from "zustand";

import { selectFeedEntry, useFeedStore } from "./feedStore";

/** The one download in progress. */
export interface PackTransfer {
  preserveId: string;
  receivedBytes: number;
  /** Of the parts that were missing. 0 until the manifest arrives. */
  totalBytes: number;
  abortController: AbortController;
}

interface PackStoreState {
  /** In the order in which they were requested. */
  records: PackRecord[];
  /** The installed region overview. */
  overview: PackPart | null;
  transfer: PackTransfer | null;
  /** Settles when all scheduled downloads and clean-ups have ended. */
  queueTail: Promise<void>;
}

export const usePackStore = create<PackStoreState>(() => ({
  records: [],
  overview: null,
  transfer: null,
  queueTail: Promise.resolve(),
}));

export function selectPackRecord(
  state: PackStoreState,
  preserveId: string,
): PackRecord | undefined {
  return state.records.find((record) => record.preserveId === preserveId);
}

export function usePackRecord(preserveId: string): PackRecord | undefined {
  return usePackStore((state) => selectPackRecord(state, preserveId));
}

/** Null when the preserve has no pack. */
export function usePackState(preserveId: string): PackState | null {
  const record = usePackRecord(preserveId);
  const feedVersion = useFeedStore((state) => selectFeedEntry(state, preserveId)?.contentVersion);
  return record ? getPackState(record, feedVersion) : null;
}

export function usePackTransfer(preserveId: string): PackTransfer | null {
  return usePackStore(({ transfer }) => (transfer?.preserveId === preserveId ? transfer : null));
}
