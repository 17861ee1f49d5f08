import { getEasternDate, getEasternInstant } from "./easternTime";
import { formatCalendarDate, formatShortDate, formatTime } from "./format";

declare const setDeviceTimeZone: (timeZone: string) => void;

const OTHER_ZONES = ["America/Los_Angeles", "Asia/Tokyo", "UTC"];

describe.each([
  ["before the spring change", "2027-03-13T12:00:00Z"],
  ["after the spring change", "2027-03-14T11:00:00Z"],
  ["before the autumn change", "2027-11-06T11:00:00Z"],
  ["after the autumn change", "2027-11-07T12:00:00Z"],
])("7:00 AM %s", (_name, isoTime) => {
  test("has no suffix on a phone in Eastern time", () => {
    expect(formatTime(new Date(isoTime))).toBe("7:00 AM");
  });

  test.each(OTHER_ZONES)("reads 7:00 AM ET on a phone set to %s", (timeZone) => {
    setDeviceTimeZone(timeZone);

    expect(formatTime(new Date(isoTime))).toBe("7:00 AM ET");
  });

  test("is the instant that the Eastern clock gives", () => {
    expect(getEasternInstant(isoTime.slice(0, 10), 7 * 60)).toEqual(new Date(isoTime));
  });
});

test("midnight before a daylight saving change uses the earlier offset", () => {
  expect(getEasternInstant("2027-03-14", 0)).toEqual(new Date("2027-03-14T05:00:00Z"));
});

test("the Eastern date changes at Eastern midnight", () => {
  expect(getEasternDate(new Date("2027-05-02T03:59:59Z"))).toBe("2027-05-01");
  expect(getEasternDate(new Date("2027-05-02T04:00:00Z"))).toBe("2027-05-02");
});

test.each(OTHER_ZONES)("March 1 stays March 1 on a phone set to %s", (timeZone) => {
  setDeviceTimeZone(timeZone);

  expect(formatCalendarDate("2027-03-01", "MMMM d")).toBe("March 1");
});

test("a short date names the year only when it is another year", () => {
  const now = new Date("2027-06-01T12:00:00Z");

  expect(formatShortDate(new Date("2027-05-02T12:00:00Z"), now)).toBe("May 2");
  expect(formatShortDate(new Date("2026-05-02T12:00:00Z"), now)).toBe("May 2, 2026");
});

test("a time that the phone's own clock skips is still shown", () => {
  setDeviceTimeZone("Europe/London");

  expect(formatTime(new Date("2027-03-28T01:30:00-04:00"))).toBe("1:30 AM ET");
});
