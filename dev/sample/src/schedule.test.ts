import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { writeSchedule } from "./schedule";

function createSchedule(fileName: string, now: string): string {
  const directory = mkdtempSync(path.join(tmpdir(), "schedule-"));
  writeSchedule(directory, new Date(now));
  const content = readFileSync(path.join(directory, fileName), "utf8");
  rmSync(directory, { recursive: true });
  return content;
}

test("events are dated from today in Eastern Time, also when it is tomorrow in UTC", () => {
  expect(createSchedule("events.csv", "2027-05-02T02:00:00Z")).toContain(
    "Morning Bird Walk,2027-05-04 07:00,",
  );
});

test("a daylight saving change does not shift an event's date", () => {
  expect(createSchedule("events.csv", "2027-03-12T23:30:00-05:00")).toContain(
    "Morning Bird Walk,2027-03-15 07:00,",
  );
});

test("the trail closure is in effect today", () => {
  expect(createSchedule("notices.csv", "2027-05-10T12:00:00Z")).toMatch(
    /Ledge Trail,closure,.*,2027-05-05,2027-06-09/,
  );
});
