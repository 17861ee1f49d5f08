import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import type { Adapters } from "../adapters/types";
import { RecoveryScreen } from "../screens/RecoveryScreen";
import { startServices } from "../services/startup";
import { fontAssets } from "../theme/fonts";

export interface AppConfiguration {
  adapters: Adapters;
  apiBaseUrl: string;
}

/** Renders children once the fonts and the stores are loaded. The splash screen shows until then. */
export function ServicesProvider({
  adapters,
  apiBaseUrl,
  children,
}: AppConfiguration & { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [status, setStatus] = useState<"starting" | "started" | "failed">("starting");
  const [attemptCount, setAttemptCount] = useState(1);
  const isSettled = status !== "starting" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const startup = startServices(adapters, apiBaseUrl).then(
      (stopServices) => {
        setStatus("started");
        return stopServices;
      },
      () => setStatus("failed"),
    );
    return () => void startup.then((stopServices) => stopServices?.());
  }, [adapters, apiBaseUrl, attemptCount]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (status === "failed")
    return <RecoveryScreen retry={() => setAttemptCount(attemptCount + 1)} />;
  return <>{children}</>;
}
