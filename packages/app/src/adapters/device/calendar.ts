// The current API opens the form only for a calendar object, which on Android takes permission to
// read all of the user's calendars. This entry point needs no permission from iOS 17 or on Android.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import type { CalendarAdapter } from "../types";

function isPermissionRequired(): boolean {
  return Platform.OS === "ios" && parseInt(Platform.Version, 10) < 17;
}

export const calendar: CalendarAdapter = {
  async addEntry({ title, startsAt, endsAt, location, notes }) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return "denied";
    }
    const event = { title, startDate: startsAt, endDate: endsAt, location, notes };
    const { action } = await createEventInCalendarAsync(event);
    if (action === "done") return "unknown";
    return action === "saved" ? "saved" : "cancelled";
  },
};
