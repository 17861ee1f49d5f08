import type {
  LocationAdapter,
  LocationFix,
  LocationPermission,
  Unsubscribe,
} from "@sassafras/app/src/adapters/types";

import type { DeviceState, DeviceStore } from "./deviceState";

const APPROXIMATE_ACCURACY_METERS = 3000;

export interface LocationStandIn {
  adapter: LocationAdapter;
  /** Delivers fix unchanged to every position watch, for example a cached or a 0,0 fix. */
  emitFix: (fix: LocationFix) => void;
}

function getPermission(state: DeviceState): LocationPermission {
  return {
    status: state.locationPermission,
    isApproximate: state.locationPermission === "granted" && state.isLocationApproximate,
  };
}

function getAccessError(state: DeviceState): Error | null {
  if (state.locationPermission !== "granted") return new Error("Location permission is missing");
  if (!state.hasLocationServices) return new Error("Location services are disabled");
  return null;
}

function getCurrentFix(state: DeviceState): LocationFix | null {
  if (!state.position) return null;
  return {
    lat: state.position.lat,
    lng: state.position.lng,
    accuracyMeters: state.isLocationApproximate
      ? APPROXIMATE_ACCURACY_METERS
      : state.accuracyMeters,
    timestamp: Date.now(),
  };
}

export function createLocationStandIn(device: DeviceStore): LocationStandIn {
  const fixListeners = new Set<(fix: LocationFix) => void>();

  function startWatch(
    counterName: "positionWatchCount" | "headingWatchCount",
    listener: (state: DeviceState, previousState: DeviceState) => void,
  ): Unsubscribe {
    const accessError = getAccessError(device.getState());
    if (accessError) throw accessError;
    device.setState((state) => ({ [counterName]: state[counterName] + 1 }));
    const unsubscribe = device.subscribe(listener);
    return () => {
      unsubscribe();
      device.setState((state) => ({ [counterName]: state[counterName] - 1 }));
    };
  }

  const adapter: LocationAdapter = {
    getPermission: async () => getPermission(device.getState()),
    hasServicesEnabled: async () => device.getState().hasLocationServices,

    async requestPermission() {
      // The system shows its prompt only once.
      if (device.getState().locationPermission === "undetermined") {
        device.setState((state) => ({
          locationPermission: state.locationPromptAnswer,
          locationPromptCount: state.locationPromptCount + 1,
        }));
      }
      return getPermission(device.getState());
    },

    async watchPosition(onFix, onError) {
      function reportCurrentFix(): void {
        const fix = getCurrentFix(device.getState());
        if (fix) onFix(fix);
      }
      const stopWatch = startWatch("positionWatchCount", (state, previousState) => {
        const accessError = getAccessError(state);
        if (accessError) {
          if (!getAccessError(previousState)) onError(accessError);
        } else if (
          state.position !== previousState.position ||
          state.accuracyMeters !== previousState.accuracyMeters ||
          state.isLocationApproximate !== previousState.isLocationApproximate
        ) {
          reportCurrentFix();
        }
      });
      fixListeners.add(onFix);
      reportCurrentFix();
      return () => {
        fixListeners.delete(onFix);
        stopWatch();
      };
    },

    async watchHeading(onHeading) {
      const stopWatch = startWatch("headingWatchCount", (state, previousState) => {
        if (state.heading && state.heading !== previousState.heading) onHeading(state.heading);
      });
      const { heading } = device.getState();
      if (heading) onHeading(heading);
      return stopWatch;
    },
  };

  return { adapter, emitFix: (fix) => fixListeners.forEach((listener) => listener(fix)) };
}
