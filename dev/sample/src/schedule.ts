import { writeFileSync } from "node:fs";
import path from "node:path";

import { tz } from "@date-fns/tz";
import { stringify } from "csv-stringify/sync";
import { addDays, format } from "date-fns";

import { SAMPLE_EVENTS } from "./events";

const EASTERN_TIME = { in: tz("America/New_York") };

/** Writes events.csv and notices.csv, with dates relative to now. */
export function writeSchedule(contentDirectory: string, now: Date): void {
  const formatDate = (daysFromToday: number): string =>
    format(addDays(now, daysFromToday, EASTERN_TIME), "yyyy-MM-dd", EASTERN_TIME);

  const events = SAMPLE_EVENTS.map((event) => ({
    id: event.id,
    preserveId: event.preserveId,
    title: event.title,
    startsAt: `${formatDate(event.daysFromToday)} ${event.startTime}`,
    endsAt: `${formatDate(event.daysFromToday)} ${event.endTime}`,
    capacity: event.capacity,
    status: event.isCancelled ? "cancelled" : "scheduled",
    description: event.description,
  }));
  const notices = [
    {
      preserveId: "heron-run",
      trail: "Ledge Trail",
      kind: "closure",
      reason: "A storm washed out the footbridge. Use the Ridge Trail instead.",
      startsAt: formatDate(-5),
      endsAt: formatDate(30),
    },
    {
      preserveId: "glasswort-marsh",
      trail: "",
      kind: "advisory",
      reason: "The highest tides can cover the boardwalk. Check the tide table at the kiosk.",
      startsAt: formatDate(-2),
      endsAt: "",
    },
  ];
  writeFileSync(path.join(contentDirectory, "events.csv"), stringify(events, { header: true }));
  writeFileSync(path.join(contentDirectory, "notices.csv"), stringify(notices, { header: true }));
}
