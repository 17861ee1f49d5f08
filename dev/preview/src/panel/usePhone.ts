import type { DeviceState } from "@sassafras/stand-ins/deviceState";
import { useEffect, useState } from "react";

import type { PreviewBridge } from "../bridge";

const POLL_INTERVAL_MS = 250;

export interface Phone extends PreviewBridge {
  state: DeviceState;
}

/** The simulated phone inside frame. Polled, because each restart of the app replaces it. */
export function usePhone(frame: HTMLIFrameElement | null): Phone | null {
  const [bridge, setBridge] = useState<PreviewBridge>();
  const [state, setState] = useState<DeviceState>();

  useEffect(() => {
    const timer = setInterval(() => {
      const currentBridge = frame?.contentWindow?.previewBridge;
      if (!currentBridge) return;
      setBridge(currentBridge);
      setState(currentBridge.controls.getState());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [frame]);

  useEffect(() => bridge?.controls.store.subscribe((nextState) => setState(nextState)), [bridge]);

  return bridge && state ? { ...bridge, state } : null;
}
