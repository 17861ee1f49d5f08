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

export function removeTrackFile(walkId: string): Promise<void> {
  return getAdapters().fileSystem.remove(getTrackPath(walkId));
}
