import type { PreserveBundle } from "@sassafras/shared/api";
import type { ReactElement } from "react";

import { NotFoundScreen } from "../../screens/NotFoundScreen";
import { selectFeedEntry, useBundle, useFeedStore } from "../../stores/feedStore";
import { Screen } from "../ui";
import { FeedFallback } from "./FeedFallback";

interface BundleGuardProps {
  preserveId: string;
  children: (bundle: PreserveBundle) => ReactElement;
}

/** Renders a preserve's screen once its bundle is there, or a loading, error or not-found screen. */
export function BundleGuard({ preserveId, children }: BundleGuardProps): ReactElement {
  const bundle = useBundle(preserveId);
  const isUnlisted = useFeedStore(
    (state) => state.index !== null && !selectFeedEntry(state, preserveId),
  );

  if (bundle) return children(bundle);
  if (isUnlisted) return <NotFoundScreen title="This preserve is not in the guide." />;
  return (
    <Screen title="Preserve">
      <FeedFallback />
    </Screen>
  );
}
