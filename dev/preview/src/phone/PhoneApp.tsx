import "./phone.css";

import { AppRoot } from "@sassafras/app/src/AppRoot";
import type { StandIns } from "@sassafras/stand-ins/createStandIns";
import { type ReactElement, useEffect, useState } from "react";

import { getApiBaseUrl } from "../addresses";
import { createBrowserDevice } from "./createBrowserDevice";
import { SystemBars } from "./SystemBars";
import { SystemSheet } from "./SystemSheet";

/** True in the workbench's frame and in Playwright. A real phone's browser has its own bars. */
const hasSystemBars = window.parent !== window || navigator.webdriver;

/** A browser scrolls a clipped view to reveal what has the focus. A phone never does. */
function undoClippedScroll({ target }: Event): void {
  if (target instanceof Element && getComputedStyle(target).overflow === "hidden") {
    target.scrollTop = 0;
  }
}

export function PhoneApp(): ReactElement | null {
  const [device, setDevice] = useState<StandIns | null>(null);

  useEffect(() => {
    document.documentElement.classList.toggle("has-system-bars", hasSystemBars);
    void createBrowserDevice().then(setDevice);
    document.addEventListener("scroll", undoClippedScroll, { capture: true });
    return () => document.removeEventListener("scroll", undoClippedScroll, { capture: true });
  }, []);

  if (!device) return null;
  return (
    <>
      <AppRoot adapters={device.adapters} apiBaseUrl={getApiBaseUrl()} />
      {hasSystemBars && <SystemBars />}
      <SystemSheet device={device.controls.store} />
    </>
  );
}
