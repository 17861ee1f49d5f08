import { splitIntoSections, type TrackPoint } from "./track";

/** Replaces markup characters with references, and drops the control characters that XML forbids. */
function escapeXml(text: string): string {
  return text
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/[\u0000-\u001f]/g, " ");
}

function formatTrackPoint({ lat, lng, timestamp }: TrackPoint): string {
  const time = new Date(timestamp).toISOString();
  return `      <trkpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"><time>${time}</time></trkpt>`;
}

/** A GPX 1.1 document with one trkseg for each section, so that other apps keep the gaps. */
export function formatGpx(name: string, points: readonly TrackPoint[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Sassafras" xmlns="http://www.topografix.com/GPX/1/1">',
    "  <trk>",
    `    <name>${escapeXml(name)}</name>`,
    ...splitIntoSections(points).flatMap((section) => [
      "    <trkseg>",
      ...section.map(formatTrackPoint),
      "    </trkseg>",
    ]),
    "  </trk>",
    "</gpx>",
    "",
  ].join("\n");
}
