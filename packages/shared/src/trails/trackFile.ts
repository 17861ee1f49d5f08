import type { TrackPoint } from "./track";

/**
 * A track file is this header followed by one record for each point. Each record starts with a
 * line break and ends with a semicolon, so a write that was cut short damages only itself.
 */
export const TRACK_FILE_HEADER = "sassafras-track 1";

const RECORD_PATTERN = /^(-?\d+\.\d+),(-?\d+\.\d+),(\d+),([01]);$/;

export function encodeTrackPoint({ lat, lng, timestamp, startsSection }: TrackPoint): string {
  return `\n${lat.toFixed(6)},${lng.toFixed(6)},${Math.round(timestamp)},${Number(startsSection)};`;
}

/**
 * Skips incomplete records, and those that the retry of a partial write repeated. Throws when text
 * is not a track file of this version.
 */
export function decodeTrackFile(text: string): TrackPoint[] {
  const [header, ...records] = text.split("\n");
  if (header !== TRACK_FILE_HEADER) {
    throw new Error(`Track file header is "${header}", expected "${TRACK_FILE_HEADER}"`);
  }
  return [...new Set(records)].flatMap((record) => {
    const fields = RECORD_PATTERN.exec(record);
    if (!fields) return [];
    return {
      lat: Number(fields[1]),
      lng: Number(fields[2]),
      timestamp: Number(fields[3]),
      startsSection: fields[4] === "1",
    };
  });
}
