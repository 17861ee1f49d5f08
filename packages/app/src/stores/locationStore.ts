import { create } from "zustand";

import type { LocationFix } from "../adapters/types";

export type LocationStatus =
  /** The permission has not been read yet. */
  | "checking"
  /** The user has not been asked for the permission. */
  | "undetermined"
  | "denied"
  | "servicesDisabled"
  /** Waiting for the first fix. */
  | "searching"
  /** Still waiting for the first fix, after SLOW_FIX_DELAY_MS. */
  | "slow"
  /** The position watch failed, and will be restarted. */
  | "unavailable"
  | "located";

export interface LocationState {
  status: LocationStatus;
  /** The last fix since launch. It is current only while status is "located". */
  fix: LocationFix | null;
  isApproximate: boolean;
}

export const useLocationStore = create<LocationState>(() => ({
  status: "checking",
  fix: null,
  isApproximate: false,
}));
