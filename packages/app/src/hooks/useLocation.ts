import { useCallback, useEffect, useState } from "react";

import { startPositionWatch } from "../services/positionWatch";
import { type LocationState, useLocationStore } from "../stores/locationStore";
import { useIsScreenActive } from "./useIsScreenActive";

export interface LocationOptions {
  /** False defers the system prompt until requestPermission is called. Defaults to true. */
  shouldRequestPermission?: boolean;
}

export interface LocationResult extends LocationState {
  /** Shows the system prompt if the user has never answered it. The result arrives in status. */
  requestPermission: () => void;
}

/** Watches the position while the screen is focused and the app is in the foreground. */
export function useLocation(options: LocationOptions = {}): LocationResult {
  const isScreenActive = useIsScreenActive();
  const [hasRequested, setHasRequested] = useState(false);
  const shouldRequestPermission = hasRequested || (options.shouldRequestPermission ?? true);

  useEffect(
    () => (isScreenActive ? startPositionWatch(shouldRequestPermission) : undefined),
    [isScreenActive, shouldRequestPermission],
  );

  const requestPermission = useCallback(() => setHasRequested(true), []);
  return { ...useLocationStore(), requestPermission };
}
