import { formatCount } from "@sassafras/shared/units/format";
import type { VisitDraft } from "@sassafras/shared/visits/visit";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { findVisit, useVisitStore } from "../../stores/visitStore";
import { Banner } from "../ui";
import { UnloggedWalks } from "../walks/UnloggedWalks";

/** What needs the user's attention above the list: unsaved forms and walks, and unreadable visits. */
export function VisitLogNotices(): ReactElement {
  const visits = useVisitStore((state) => state.visits);
  const drafts = useVisitStore((state) => state.recoveredDrafts);
  const unreadableCount = useVisitStore((state) => state.unreadableIds.length);
  const loggedWalkIds = [...visits, ...drafts.map((draft) => draft.fields)].flatMap(({ walk }) =>
    walk ? [walk.id] : [],
  );
  return (
    <>
      {drafts.map((draft) => (
        <Banner
          key={draft.visitId}
          icon="create-outline"
          title="Unsaved visit"
          message={draft.fields.preserveName && `to ${draft.fields.preserveName}`}
          action={{ label: "Continue", onPress: () => openDraft(draft) }}
        />
      ))}
      <UnloggedWalks loggedWalkIds={loggedWalkIds} />
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableCount, "visit")} could not be read.`}
          message="Nothing was deleted. Updating the app may help."
        />
      )}
    </>
  );
}

function openDraft({ visitId }: VisitDraft): void {
  router.navigate(
    findVisit(visitId) ? `/visits/${visitId}/edit` : `/visits/new?draftId=${visitId}`,
  );
}
