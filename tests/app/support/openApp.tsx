import { synchronizeFeed } from "@sassafras/app/src/services/feed/feedSynchronization";
import { act, render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";

import type { Phone } from "./phone";

const ROUTES_DIRECTORY = "./packages/app/app";

process.env.EXPO_ROUTER_IMPORT_MODE = "sync";

// With an empty cache, compiling the routes blocks for longer than a request's timeout.
const routeContext = getMockContext(ROUTES_DIRECTORY);
routeContext.keys().forEach((routePath) => routeContext(routePath));

// Real sockets and timers update the app at any moment, so not every update can be inside act.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

/**
 * Launches the app on phone and renders its real routes at url. renderRouter is not used, because
 * its fake timers would run ahead of the test server's replies.
 */
export async function openApp(phone: Phone, url: string, { shouldWaitForFeed = true } = {}) {
  await phone.launch();
  if (shouldWaitForFeed) await synchronizeFeed();
  const view = render(<ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={url} />);
  // Lets the effects that read the stand-ins settle.
  await act(async () => {});
  return view;
}
