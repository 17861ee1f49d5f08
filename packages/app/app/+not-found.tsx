import type { ReactElement } from "react";

import { NotFoundScreen } from "../src/screens/NotFoundScreen";

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen title="This page is off the map." />;
}
