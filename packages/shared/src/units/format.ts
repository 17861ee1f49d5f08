export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** A whole number with thousands separators: "1,703". */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** "1 trail", "3 trails". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${Math.round(count) === 1 ? singular : plural}`;
}

/** Miles, rounded to the one decimal place that the app shows. */
export function getRoundedMiles(meters: number): number {
  return Math.round((meters / METERS_PER_MILE) * 10) / 10;
}

/** "8.4 mi". */
export function formatMiles(meters: number): string {
  return `${getRoundedMiles(meters).toFixed(1)} mi`;
}

/** "310 ft". */
export function formatFeet(meters: number): string {
  return `${formatInteger(meters / METERS_PER_FOOT)} ft`;
}

/** Feet to the nearest 10 below 1,000 ft, miles from there on. */
export function formatShortDistance(meters: number): string {
  const feet = Math.round(meters / METERS_PER_FOOT / 10) * 10;
  return feet < 1000 ? `${feet} ft` : formatMiles(meters);
}

/** "45 min", "2 h", "1 h 5 min". Never less than 1 min. */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "640 KB", "4.1 MB". */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / BYTES_PER_KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(bytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
