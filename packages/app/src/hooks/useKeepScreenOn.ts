import { useEffect } from "react";

import { getAdapters } from "../adapters/registry";
import { showToast } from "../services/prompts";
import { useIsScreenActive } from "./useIsScreenActive";

/** Keeps the display on while isEnabled is true and the screen is active. */
export function useKeepScreenOn(isEnabled: boolean): void {
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isEnabled || !isScreenActive) return;
    const { keepAwake } = getAdapters();
    keepAwake.activate().catch(() => showToast("The screen could not be kept on."));
    // Deactivation fails only when Android has destroyed the activity, which releases the display.
    return () => void keepAwake.deactivate().catch(() => undefined);
  }, [isEnabled, isScreenActive]);
}
