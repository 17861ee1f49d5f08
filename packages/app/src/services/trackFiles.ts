import type { TrackPoint } from "@sassafras/shared/trails/track";
import {
  decodeTrackFile,
  encodeTrackPoint,
  TRACK_FILE_HEADER,
} from "@sassafras/shared/trails/trackFile";

import { getAdapters } from "../adapters/registry";

function getTrackPath(walkId: string): string {
  return `walks/${walkId}.track`;
}

export function createTrackFile(walkId: string): Promise<void> {
  return getAdapters().fileSystem.writeFile(getTrackPath(walkId), TRACK_FILE_HEADER);
}

export function appendTrackPoints(walkId: string, points: readonly TrackPoint[]): Promise<void> {
  const text = points.map(encodeTrackPoint).join("");
  return getAdapters().fileSystem.appendText(getTrackPath(walkId), text);
}

/** Rejects when the file is missing, as after a backup restores records without files. */
export async function readTrack(walkId: string): Promise<TrackPoint[]> {
  return decodeTrackFile(await getAdapters().fileSystem.readText(getTrackPath(walkId)));
}

/**
 * Reads the track of an interrupted walk. A missing or empty file gets its header, without which
 * the points that are appended next would be unreadable.
 */
export async function resumeTrack(walkId: string): Promise<TrackPoint[]> {
  const { fileSystem } = getAdapters();
  const path = getTrackPath(walkId);
  const text = (await fileSystem.exists(path)) ? await fileSystem.readText(path) : "";
  if (text !== "") return decodeTrackFile(text);
  await createTrackFile(walkId);
  return [];
}

export function removeTrackFile(walkId: string): Promise<void> {
  return getAdapters().fileSystem.remove(getTrackPath(walkId));
}
