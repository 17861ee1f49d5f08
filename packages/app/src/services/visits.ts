import type { Visit, VisitDraft, VisitFields } from "@sassafras/shared/visits/visit";
import { sortVisits } from "@sassafras/shared/visits/visitLog";

import { findVisit, useVisitStore } from "../stores/visitStore";
import { prunePhotos, pruneVisitDirectories } from "./visitPhotos";
import { draftRecords, visitRecords } from "./visitRecords";
import { deleteWalk } from "./walkRecorder";

/** Never rejects: it writes the visits or the failure to the store. */
export async function loadVisits(): Promise<void> {
  try {
    const [visits, drafts] = await Promise.all([visitRecords.readAll(), draftRecords.readAll()]);
    await pruneVisitDirectories([
      ...visits.records.map((visit) => visit.id),
      ...visits.unreadableIds,
      ...drafts.records.map((draft) => draft.visitId),
      ...drafts.unreadableIds,
    ]);
    useVisitStore.setState({
      status: "ready",
      visits: sortVisits(visits.records),
      unreadableIds: visits.unreadableIds,
      // Saving or discarding the draft of an unreadable visit would destroy that visit.
      recoveredDrafts: drafts.records.filter(
        (draft) => !visits.unreadableIds.includes(draft.visitId),
      ),
    });
  } catch {
    useVisitStore.setState({ status: "failed" });
  }
}

/** Creates or replaces the visit. Rejects, and changes nothing, when the record cannot be written. */
export async function saveVisit(visitId: string, fields: VisitFields): Promise<void> {
  const updatedAt = new Date().toISOString();
  const createdAt = findVisit(visitId)?.createdAt ?? updatedAt;
  const visit: Visit = { ...fields, note: fields.note.trim(), id: visitId, createdAt, updatedAt };
  await visitRecords.write(visitId, visit);
  useVisitStore.setState(({ visits }) => ({
    visits: sortVisits([visit, ...visits.filter(({ id }) => id !== visitId)]),
  }));
  await discardDraft(visitId);
}

/** Deletes the record first, so that an interruption never leaves a visit without its files. */
export async function deleteVisit(visit: Visit): Promise<void> {
  await visitRecords.remove(visit.id);
  useVisitStore.setState(({ visits }) => ({ visits: visits.filter(({ id }) => id !== visit.id) }));
  // A walk that cannot be deleted is listed as unlogged, where the user can discard it.
  await Promise.allSettled([discardDraft(visit.id), visit.walk && deleteUnusedWalk(visit.walk.id)]);
}

/** Two visits share a walk when it is logged both from a recovered draft and from the list. */
async function deleteUnusedWalk(walkId: string): Promise<void> {
  const isUsed = useVisitStore.getState().visits.some(({ walk }) => walk?.id === walkId);
  if (!isUsed) await deleteWalk(walkId);
}

/** Stores an open form in case the app stops. Never rejects: saveVisit reports a full disk. */
export async function saveDraft(draft: VisitDraft): Promise<void> {
  await Promise.allSettled([draftRecords.write(draft.visitId, draft)]);
}

/** Deletes the draft of visitId and every photo that the saved visit does not use. Never rejects. */
export async function discardDraft(visitId: string): Promise<void> {
  useVisitStore.setState(({ recoveredDrafts }) => ({
    recoveredDrafts: recoveredDrafts.filter((draft) => draft.visitId !== visitId),
  }));
  await Promise.allSettled([
    draftRecords.remove(visitId),
    prunePhotos(visitId, findVisit(visitId)?.photos ?? []),
  ]);
}
