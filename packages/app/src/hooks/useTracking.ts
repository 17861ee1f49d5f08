import {
  INITIAL_TRACKING_STATE,
  type TrackingState,
  updateTracking,
} from "@sassafras/shared/trails/tracking";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";
import { useEffect, useRef, useState } from "react";

import { getAdapters } from "../adapters/registry";
import type { LocationFix } from "../adapters/types";
import { recordArrival } from "../services/parking";
import { interruptWalk, recordWalkFix } from "../services/walkRecorder";
import { useLocationStore } from "../stores/locationStore";
import { useIsScreenActive } from "./useIsScreenActive";

/**
 * Passes every fix through the tracking rules while the screen is active, and performs their
 * effects: the parking target, the walk's track and the off-trail pulse.
 */
export function useTracking(model: TrailModel): TrackingState {
  const isScreenActive = useIsScreenActive();
  const [tracking, setTracking] = useState(INITIAL_TRACKING_STATE);
  const latestTracking = useRef(tracking);

  useEffect(() => {
    if (!isScreenActive) return;

    function processFix(rawFix: LocationFix | null): void {
      if (!rawFix) return;
      const previous = latestTracking.current;
      const fix = { ...rawFix, accuracyMeters: rawFix.accuracyMeters ?? Infinity };
      const next = updateTracking(previous, model, fix, Date.now());
      latestTracking.current = next;
      setTracking(next);

      if (next.position && next.position !== previous.position) {
        recordArrival(model.bundle.preserve.id, next.position);
        void recordWalkFix(model, next.position.fix);
      }
      if (next.offTrail.isOffTrail && !previous.offTrail.isOffTrail) {
        getAdapters().haptics.play("warning");
      }
    }

    processFix(useLocationStore.getState().fix);
    // A subscription sees every fix; rendering can skip some when React batches updates.
    const unsubscribe = useLocationStore.subscribe((state, previousState) => {
      if (state.fix !== previousState.fix) processFix(state.fix);
    });
    return () => {
      unsubscribe();
      interruptWalk();
    };
  }, [isScreenActive, model]);

  return tracking;
}
