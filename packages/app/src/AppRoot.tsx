import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";

import { ServicesProvider, type AppConfiguration } from "./providers/ServicesProvider";

const routeContext = require.context("../app", true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

/** The whole app. Each entry point passes its own adapters and the server's address. */
export function AppRoot(configuration: AppConfiguration): ReactElement {
  return (
    <ServicesProvider {...configuration}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
