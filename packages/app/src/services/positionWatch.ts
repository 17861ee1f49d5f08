import { getAdapters } from "../adapters/registry";
import type { LocationFix, LocationPermission, Unsubscribe } from "../adapters/types";
import { type LocationStatus, useLocationStore } from "../stores/locationStore";

export const SLOW_FIX_DELAY_MS = 10_000;
/** Android's quick settings toggle location services without backgrounding the app. */
export const RESTART_DELAY_MS = 3_000;
/** A fix from the previous screen counts as current for this long. */
const RECENT_FIX_AGE_MS = 30_000;

function setStatus(status: LocationStatus): void {
  useLocationStore.setState({ status });
}

function storeFix(fix: LocationFix): void {
  // Some receivers report 0,0 before they have a position.
  if (fix.lat === 0 && fix.lng === 0) return;
  useLocationStore.setState({ status: "located", fix });
}

function storePermission({ status, isApproximate }: LocationPermission): void {
  useLocationStore.setState(
    status === "granted" ? { isApproximate } : { status, isApproximate, fix: null },
  );
}

function hasRecentFix(): boolean {
  const { fix } = useLocationStore.getState();
  return fix !== null && Date.now() - fix.timestamp <= RECENT_FIX_AGE_MS;
}

/** Keeps the location store current until the returned function is called. */
export function startPositionWatch(shouldRequestPermission: boolean): Unsubscribe {
  const { location } = getAdapters();
  let isStopped = false;
  let stopNativeWatch: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function releaseResources(): void {
    clearTimeout(timer);
    stopNativeWatch?.();
    stopNativeWatch = undefined;
  }

  function scheduleRestart(status: LocationStatus, delayMs: number): void {
    releaseResources();
    if (isStopped) return;
    setStatus(status);
    timer = setTimeout(startAttempt, delayMs);
  }

  async function watchWhenAvailable(): Promise<void> {
    let permission = await location.getPermission();
    if (permission.status === "undetermined" && shouldRequestPermission && !isStopped) {
      permission = await location.requestPermission();
    }
    const hasServices = await location.hasServicesEnabled();
    if (isStopped) return;
    storePermission(permission);
    // Checked first, because iOS reports the permission as denied while services are disabled.
    if (!hasServices) return scheduleRestart("servicesDisabled", RESTART_DELAY_MS);
    if (permission.status !== "granted") return;

    setStatus(hasRecentFix() ? "located" : "searching");
    timer = setTimeout(() => {
      if (useLocationStore.getState().status === "searching") setStatus("slow");
    }, SLOW_FIX_DELAY_MS);
    stopNativeWatch = await location.watchPosition(storeFix, handleFailure);
    if (isStopped) releaseResources();
  }

  function handleFailure(): void {
    scheduleRestart("unavailable", RESTART_DELAY_MS);
  }

  function startAttempt(): void {
    releaseResources();
    watchWhenAvailable().catch(handleFailure);
  }

  startAttempt();
  return () => {
    isStopped = true;
    releaseResources();
  };
}
