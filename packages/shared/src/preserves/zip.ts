import type { LatLng } from "../geo/distance";

export interface ZipLocation extends LatLng {
  /** "Millville, NJ", or the zip itself when the table names no town. */
  label: string;
}

/** The five digits of input, ignoring surrounding spaces, or null when it is not a zip. */
export function parseZip(input: string): string | null {
  const zip = input.trim();
  return /^\d{5}$/.test(zip) ? zip : null;
}

/** table has "zip,lat,lng[,town,state]" lines, and starts and ends with a newline. */
export function findZipLocation(table: string, zip: string): ZipLocation | null {
  const start = table.indexOf(`\n${zip},`);
  if (start === -1) return null;
  const [, lat, lng, town, state] = table.slice(start, table.indexOf("\n", start + 1)).split(",");
  return { lat: Number(lat), lng: Number(lng), label: town ? `${town}, ${state}` : zip };
}
