import "./phone.css";

import { AppRoot } from "@sassafras/app/src/AppRoot";
import type { StandIns } from "@sassafras/stand-ins/createStandIns";
import { type ReactElement, useEffect, useState } from "react";

import { getApiBaseUrl } from "../addresses";
import { createBrowserDevice } from "./createBrowserDevice";
import { SystemSheet } from "./SystemSheet";

export function PhoneApp(): ReactElement | null {
  const [device, setDevice] = useState<StandIns | null>(null);

  useEffect(() => {
    const isSimulatedScreen = window.parent !== window || navigator.webdriver;
    document.documentElement.classList.toggle("has-system-bars", isSimulatedScreen);
    void createBrowserDevice().then(setDevice);
  }, []);

  if (!device) return null;
  return (
    <>
      <AppRoot adapters={device.adapters} apiBaseUrl={getApiBaseUrl()} />
      <SystemSheet device={device.controls.store} />
    </>
  );
}
