import { differenceInMinutes } from "date-fns/differenceInMinutes";

import type { DailyForecast, WeatherAlert, WeatherSnapshot } from "../api";
import type { LatLng } from "../geo/distance";
import { type CalendarDate, getEasternDate } from "../time/easternTime";
import { getSunTimes } from "../time/sun";
import { type Gear, recommendGear } from "./gear";

/** A snapshot, which may be hours old, read at the current time. */
export interface Outlook {
  snapshot: WeatherSnapshot;
  today: CalendarDate;
  /** The snapshot's days from today on. */
  days: DailyForecast[];
  activeAlerts: WeatherAlert[];
  sunset: Date;
  isNight: boolean;
  gear: Gear[];
}

export function buildOutlook(snapshot: WeatherSnapshot, position: LatLng, now: Date): Outlook {
  const today = getEasternDate(now);
  const { sunrise, sunset } = getSunTimes(position, today);
  const isNight = now < sunrise || now >= sunset;
  // Before sunrise the user is packing for the coming day, so its daylight counts.
  const daylightMinutesLeft = Math.max(0, differenceInMinutes(sunset, now));
  return {
    snapshot,
    today,
    days: snapshot.daily.filter((day) => day.date >= today),
    activeAlerts: snapshot.alerts.filter((alert) => Date.parse(alert.endsAt) > now.getTime()),
    sunset,
    isNight,
    gear: recommendGear({ snapshot, today, daylightMinutesLeft }),
  };
}
