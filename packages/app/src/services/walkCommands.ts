import type { PreserveBundle } from "@sassafras/shared/api";
import { getTrailModel } from "@sassafras/shared/trails/trailModel";
import type { StartedWalk } from "@sassafras/shared/trails/walk";
import { router } from "expo-router";

import { getAdapters } from "../adapters/registry";
import { selectBundle, useFeedStore } from "../stores/feedStore";
import { useWalkStore } from "../stores/walkStore";
import { confirm, showStorageFailure, showToast } from "./prompts";
import { deleteWalk, finishWalk, startWalk } from "./walkRecorder";

// The user's commands on walks. Each one asks its questions and reports its own failure.

function findBundle(preserveId: string): PreserveBundle | undefined {
  return selectBundle(useFeedStore.getState(), preserveId);
}

async function finishActiveWalk(walk: StartedWalk): Promise<void> {
  const bundle = findBundle(walk.preserveId);
  await finishWalk(bundle && getTrailModel(bundle));
}

export function openVisitForm({ preserveId, id }: StartedWalk): void {
  router.navigate({ pathname: "/visits/new", params: { preserveId, walkId: id } });
}

/** Resolves to true when recording has started. */
export async function requestStartWalk(preserveId: string): Promise<boolean> {
  const { activeWalk } = useWalkStore.getState();
  if (activeWalk) {
    const name = findBundle(activeWalk.preserveId)?.preserve.name ?? "another preserve";
    const isConfirmed = await confirm({
      title: "Finish your other walk?",
      message: `A walk at ${name} is still open. It will wait for you in Visits.`,
      confirmLabel: "Finish and start",
    });
    if (!isConfirmed) return false;
  }
  try {
    if (activeWalk) await finishActiveWalk(activeWalk);
    await startWalk(preserveId);
  } catch {
    showStorageFailure();
    return false;
  }
  getAdapters().haptics.play("selection");
  return true;
}

export async function requestFinishWalk(): Promise<void> {
  const { activeWalk } = useWalkStore.getState();
  if (!activeWalk) return;
  const isConfirmed = await confirm({
    title: "Finish this walk?",
    message: "Recording stops, and you can save the walk as a visit.",
    confirmLabel: "Finish",
    cancelLabel: "Keep walking",
  });
  if (!isConfirmed) return;
  try {
    await finishActiveWalk(activeWalk);
  } catch {
    showStorageFailure();
    return;
  }
  getAdapters().haptics.play("success");
  openVisitForm(activeWalk);
}

export async function requestDiscardWalk(walkId: string): Promise<void> {
  const isConfirmed = await confirm({
    title: "Discard this walk?",
    message: "Its track, distance and time will be deleted.",
    confirmLabel: "Discard walk",
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteWalk(walkId).catch(() => showToast("The walk could not be deleted. Try again."));
}
