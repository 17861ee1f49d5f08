import { getTimes } from "suncalc";

import type { LatLng } from "../geo/distance";
import { getEasternInstant, type CalendarDate } from "./easternTime";

export interface SunTimes {
  sunrise: Date;
  sunset: Date;
}

const NOON_MINUTE = 12 * 60;

// Times are shown to the minute, so "closes at 7:52 PM" must hold at exactly 7:52.
function roundToMinute(instant: Date): Date {
  return new Date(Math.round(instant.getTime() / 60_000) * 60_000);
}

/** Sunrise and sunset at position on an Eastern calendar date. */
export function getSunTimes(position: LatLng, date: CalendarDate): SunTimes {
  const times = getTimes(getEasternInstant(date, NOON_MINUTE), position.lat, position.lng);
  // Both are null only inside the polar circles.
  return {
    sunrise: roundToMinute(times.sunrise ?? times.solarNoon),
    sunset: roundToMinute(times.sunset ?? times.solarNoon),
  };
}
