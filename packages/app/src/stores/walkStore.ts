import type { TrackRecorderState } from "@sassafras/shared/trails/track";
import type { Walk, WalkProgress } from "@sassafras/shared/trails/walk";
import { create } from "zustand";

export interface ActiveWalk extends WalkProgress {
  recorder: TrackRecorderState;
}

interface WalkState {
  /** Newest first. */
  finishedWalks: Walk[];
  activeWalk: ActiveWalk | undefined;
  /** True while a new walk is being stored, before it becomes activeWalk. */
  isStarting: boolean;
  /** How many points of activeWalk are in its track file. */
  savedPointCount: number;
  hasSaveError: boolean;
  shouldKeepScreenOn: boolean;
}

export const useWalkStore = create<WalkState>(() => ({
  finishedWalks: [],
  activeWalk: undefined,
  isStarting: false,
  savedPointCount: 0,
  hasSaveError: false,
  shouldKeepScreenOn: true,
}));

export function useFinishedWalks(): Walk[] {
  return useWalkStore((state) => state.finishedWalks);
}

/** The finished walk with walkId. */
export function useWalk(walkId: string | null | undefined): Walk | undefined {
  return useWalkStore((state) => state.finishedWalks.find((walk) => walk.id === walkId));
}

export function useIsRecording(preserveId: string): boolean {
  return useWalkStore((state) => state.activeWalk?.preserveId === preserveId);
}
