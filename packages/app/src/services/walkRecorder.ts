import type { Fix } from "@sassafras/shared/trails/fixFilter";
import { recordFix, restoreTrackRecorder, type TrackPoint } from "@sassafras/shared/trails/track";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";
import {
  isWalkExpired,
  type StartedWalk,
  startedWalkSchema,
  summarizeWalk,
  type Walk,
  walkSchema,
} from "@sassafras/shared/trails/walk";
import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { type ActiveWalk, useWalkStore } from "../stores/walkStore";
import { showToast } from "./prompts";
import { defineCollection, defineRecord } from "./storage";
import { appendTrackPoints, createTrackFile, removeTrackFile, resumeTrack } from "./trackFiles";

/** Finishing replaces the started record in one write, so a walk is always in exactly one state. */
const walkRecords = defineCollection<Walk | StartedWalk>(
  "walks",
  1,
  z.union([walkSchema, startedWalkSchema.strict()]),
);
const keepScreenOnRecord = defineRecord("keepScreenOn", 1, z.boolean());

function isFinished(walk: Walk | StartedWalk): walk is Walk {
  return "endedAt" in walk;
}

function activateWalk(walk: StartedWalk, points: TrackPoint[]): void {
  const lastActivityAt = points[points.length - 1]?.timestamp ?? Date.parse(walk.startedAt);
  useWalkStore.setState({
    activeWalk: { ...walk, points, lastActivityAt, recorder: restoreTrackRecorder(points) },
    savedPointCount: points.length,
    hasSaveError: false,
  });
}

/** Loads finished walks, and resumes the walk that was being recorded when the app last stopped. */
export async function loadWalks(): Promise<void> {
  const { records } = await walkRecords.readAll();
  records.sort((a, b) => b.startedAt.localeCompare(a.startedAt));
  useWalkStore.setState({
    finishedWalks: records.filter(isFinished),
    shouldKeepScreenOn: (await keepScreenOnRecord.read()) ?? true,
  });

  const startedWalk = records.find((walk) => !isFinished(walk));
  // Without its file the walk still has a start time, and can be finished or discarded.
  if (startedWalk) activateWalk(startedWalk, await resumeTrack(startedWalk.id).catch(() => []));
}

/** Rejects when the walk cannot be stored. Does nothing while another is active or starting. */
export async function startWalk(preserveId: string): Promise<void> {
  const { activeWalk, isStarting } = useWalkStore.getState();
  if (activeWalk || isStarting) return;

  const walk = { id: randomUUID(), preserveId, startedAt: new Date().toISOString() };
  useWalkStore.setState({ isStarting: true });
  try {
    await createTrackFile(walk.id);
    await walkRecords.write(walk.id, walk);
    activateWalk(walk, []);
  } finally {
    useWalkStore.setState({ isStarting: false });
  }
}

/** A failed write leaves its points unsaved, and the next call includes them. */
async function saveNewPoints({ id, points }: ActiveWalk): Promise<void> {
  const { savedPointCount } = useWalkStore.getState();
  if (savedPointCount >= points.length) return;
  useWalkStore.setState({ savedPointCount: points.length });
  try {
    await appendTrackPoints(id, points.slice(savedPointCount));
    useWalkStore.setState({ hasSaveError: false });
  } catch {
    useWalkStore.setState({ savedPointCount, hasSaveError: true });
  }
}

/** Stores the active walk as finished. Rejects, and leaves it active, when that fails. */
export async function finishWalk(model: TrailModel | undefined): Promise<Walk | undefined> {
  const { activeWalk } = useWalkStore.getState();
  if (!activeWalk) return undefined;

  const summary = summarizeWalk(activeWalk, model, new Date());
  await saveNewPoints(activeWalk);
  const isPartial = summary.isPartial || useWalkStore.getState().hasSaveError;
  const walk = { ...summary, isPartial };
  await walkRecords.write(walk.id, walk);
  useWalkStore.setState(({ finishedWalks }) => ({
    activeWalk: undefined,
    hasSaveError: false,
    finishedWalks: [walk, ...finishedWalks.filter(({ id }) => id !== walk.id)],
  }));
  return walk;
}

/** Adds fix to the walk that is active at model's preserve, if there is one. Never rejects. */
export async function recordWalkFix(model: TrailModel, fix: Fix): Promise<void> {
  const { activeWalk: walk } = useWalkStore.getState();
  if (walk?.preserveId !== model.bundle.preserve.id) return;

  if (isWalkExpired(walk, new Date())) {
    await finishWalk(model).then(
      () => showToast("Your earlier walk is waiting in Visits."),
      () => useWalkStore.setState({ hasSaveError: true }),
    );
    return;
  }
  const { state: recorder, point } = recordFix(walk.recorder, fix);
  // An unchanged recorder has ignored the fix.
  if (recorder === walk.recorder) return;

  const points = point ? [...walk.points, point] : walk.points;
  const activeWalk = { ...walk, recorder, points, lastActivityAt: Date.now() };
  useWalkStore.setState({ activeWalk });
  await saveNewPoints(activeWalk);
}

/** Records that the sensors have stopped, so that the next fix is tested for a gap. */
export function interruptWalk(): void {
  useWalkStore.setState(({ activeWalk }) => ({
    activeWalk: activeWalk && {
      ...activeWalk,
      recorder: { ...activeWalk.recorder, wasInterrupted: true },
    },
  }));
}

/** Deletes an active or finished walk, with its track. */
export async function deleteWalk(walkId: string): Promise<void> {
  await walkRecords.remove(walkId);
  useWalkStore.setState(({ activeWalk, finishedWalks }) => ({
    activeWalk: activeWalk?.id === walkId ? undefined : activeWalk,
    finishedWalks: finishedWalks.filter((walk) => walk.id !== walkId),
  }));
  await removeTrackFile(walkId);
}

export function setShouldKeepScreenOn(shouldKeepScreenOn: boolean): void {
  useWalkStore.setState({ shouldKeepScreenOn });
  keepScreenOnRecord
    .write(shouldKeepScreenOn)
    .catch(() => showToast("This setting could not be saved for next time."));
}
