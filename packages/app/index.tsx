import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactElement } from "react";

import { createDeviceAdapters } from "./src/adapters/device";
import { AppRoot } from "./src/AppRoot";

function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== "string")
    throw new Error("extra.apiBaseUrl is missing from app.config.ts");
  return apiBaseUrl;
}

const adapters = createDeviceAdapters();

function App(): ReactElement {
  return <AppRoot adapters={adapters} apiBaseUrl={getApiBaseUrl()} />;
}

registerRootComponent(App);
