import { getDeviceDate } from "@sassafras/shared/time/easternTime";
import { toVisitTrail, type VisitFields } from "@sassafras/shared/visits/visit";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { VisitForm } from "../components/visits/VisitForm";
import { useBundle } from "../stores/feedStore";
import { findRecoveredDraft } from "../stores/visitStore";
import { useWalk } from "../stores/walkStore";

export type NewVisitParameters = {
  preserveId?: string;
  /** A finished walk, which sets the preserve, the date and the trails. */
  walkId?: string;
  /** The visitId of a recovered draft to continue. */
  draftId?: string;
};

export function NewVisitScreen({
  preserveId = "",
  walkId,
  draftId = "",
}: NewVisitParameters): ReactElement {
  const walk = useWalk(walkId);
  const bundle = useBundle(walk?.preserveId ?? preserveId);
  // Only a known draft supplies the id, so that no link can overwrite a stored visit.
  const [visitId] = useState(() => findRecoveredDraft(draftId)?.visitId ?? randomUUID());
  const [initialFields] = useState<VisitFields>(() => ({
    date: getDeviceDate(walk ? new Date(walk.startedAt) : new Date()),
    preserveId: bundle?.preserve.id ?? "",
    preserveName: bundle?.preserve.name ?? "",
    trails: (bundle?.trails ?? [])
      .filter(({ id }) => walk?.trailIds.includes(id))
      .map(toVisitTrail),
    note: "",
    photos: [],
    walk: walk ? { id: walk.id, distanceMeters: walk.distanceMeters } : null,
  }));
  return (
    <VisitForm
      title="Log visit"
      visitId={visitId}
      initialFields={initialFields}
      onSaved={() => router.replace(`/visits/${visitId}`)}
    />
  );
}
