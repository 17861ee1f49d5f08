import { formatAlertText, formatNearbyTime, formatTemperature } from "./format";

test.each([
  [17.78, "64°"],
  [0, "32°"],
  [-17.9, "0°"],
  [-20, "-4°"],
  [null, "–"],
])("%s °C is shown as %s", (celsius, expected) => {
  expect(formatTemperature(celsius)).toBe(expected);
});

test.each([
  ["omits today's name", "2027-05-01T07:41:00-04:00", /^7:41 AM/],
  ["names yesterday", "2027-04-30T23:30:00-04:00", /^Friday 11:30 PM/],
  ["names tomorrow", "2027-05-02T20:00:00-04:00", /^Sunday 8:00 PM/],
  ["gives the date a week ahead", "2027-05-08T20:00:00-04:00", /^May 8, 8:00 PM/],
])("a nearby time %s", (_name, instant, expected) => {
  const now = new Date("2027-05-01T09:41:00-04:00");
  expect(formatNearbyTime(new Date(instant), now)).toMatch(expected);
});

test("an alert's teletype labels become plain ones", () => {
  expect(formatAlertText("* WHAT...Flooding.\n\nHAZARD...Hail. Stay in...or else.")).toBe(
    "What: Flooding.\n\nHazard: Hail. Stay in...or else.",
  );
});
