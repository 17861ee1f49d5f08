import type { Notice, OpeningPeriod, Weekday } from "../api";
import { createNotice, createTestBundle } from "../trails/testing/testBundle";
import { describeOpenStatus } from "./openStatusText";

declare const setDeviceTimeZone: (timeZone: string) => void;

const EVERY_DAY: Weekday[] = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"];
const PHILADELPHIA = { lat: 39.9526, lng: -75.1652 };

function createHours(opensAt: string, closesAt: string, days = EVERY_DAY): OpeningPeriod[] {
  return [{ days, opensAt, closesAt }];
}

function describeAt(isoTime: string, openingHours: OpeningPeriod[], notices: Notice[] = []) {
  const preserve = { ...createTestBundle().preserve, ...PHILADELPHIA, openingHours };
  const status = describeOpenStatus(preserve, notices, new Date(isoTime));
  return status && `${status.label} | ${status.detail}`;
}

test.each([
  ["2027-05-01T09:59:59-04:00", "Opens 10 AM | Opens at 10:00 AM"],
  ["2027-05-01T10:00:00-04:00", "Open | Closes at 5:00 PM"],
  ["2027-05-01T16:59:59-04:00", "Closes soon | Closes at 5:00 PM"],
  ["2027-05-01T17:00:00-04:00", "Closed | Opens tomorrow at 10:00 AM"],
])("10:00 to 17:00 at %s reads %s", (isoTime, expected) => {
  expect(describeAt(isoTime, createHours("10:00", "17:00"))).toBe(expected);
});

test.each([
  ["2027-03-14T05:59:00-04:00", "2027-03-14T06:00:00-04:00"],
  ["2027-11-07T05:59:00-05:00", "2027-11-07T06:00:00-05:00"],
])("a 6:00 opening follows the daylight saving change of %s", (minuteBefore, openingTime) => {
  const hours = createHours("06:00", "22:00");

  expect(describeAt(minuteBefore, hours)).toBe("Opens 6 AM | Opens at 6:00 AM");
  expect(describeAt(openingTime, hours)).toBe("Open | Closes at 10:00 PM");
});

test("sunset is named with its time", () => {
  expect(describeAt("2027-06-21T12:00:00-04:00", createHours("sunrise", "sunset"))).toBe(
    "Open | Closes at sunset, 8:33 PM",
  );
});

test("a phone set to Tokyo uses the preserve's day and clock", () => {
  setDeviceTimeZone("Asia/Tokyo");

  expect(describeAt("2027-05-02T01:00:00+09:00", createHours("10:00", "17:00", ["sat"]))).toBe(
    "Open | Closes at 5:00 PM ET",
  );
});

test("hours that run past midnight stay open into the next day", () => {
  expect(describeAt("2027-05-02T00:30:00-04:00", createHours("18:00", "02:00", ["sat"]))).toBe(
    "Open | Closes at 2:00 AM",
  );
});

test("an opening time after sunset does not open the preserve overnight", () => {
  expect(describeAt("2027-12-21T20:00:00-05:00", createHours("17:00", "sunset"))).toMatch(
    /^Closed/,
  );
});

test("the next opening names its weekday", () => {
  expect(describeAt("2027-05-03T12:00:00-04:00", createHours("10:00", "17:00", ["sat"]))).toBe(
    "Closed | Opens Saturday at 10:00 AM",
  );
});

test("a preserve that never closes says so", () => {
  expect(describeAt("2027-05-01T23:30:00-04:00", createHours("00:00", "24:00"))).toBe(
    "Open | Open 24 hours",
  );
});

test("there is no status without opening hours", () => {
  expect(describeAt("2027-05-01T12:00:00-04:00", [])).toBeNull();
});

test("a closure of the whole preserve overrides its hours", () => {
  const closure = createNotice({ trailId: null, endsAt: "2027-05-10T00:00:00-04:00" });

  expect(describeAt("2027-05-01T12:00:00-04:00", createHours("10:00", "17:00"), [closure])).toBe(
    "Closed | Through May 9",
  );
});
