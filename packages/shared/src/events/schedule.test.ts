import { formatEventDate, formatEventHours, groupEvents } from "./schedule";
import { createTestEvent } from "./testing/testEvent";

declare const setDeviceTimeZone: (timeZone: string) => void;

const TUESDAY_NOON = new Date("2027-05-04T12:00:00-04:00");

test.each([
  ["2027-05-04T07:00:00-04:00", "Past"],
  ["2027-05-04T11:00:00-04:00", "Today"],
  ["2027-05-04T23:30:00-04:00", "Today"],
  ["2027-05-05T07:00:00-04:00", "Tomorrow"],
  ["2027-05-07T23:00:00-04:00", "This week"],
  ["2027-05-08T07:00:00-04:00", "This weekend"],
  ["2027-05-09T21:00:00-04:00", "This weekend"],
  ["2027-05-10T07:00:00-04:00", "Next week"],
  ["2027-05-16T07:00:00-04:00", "Later in May"],
  ["2027-06-01T07:00:00-04:00", "June"],
  ["2028-05-20T07:00:00-04:00", "May 2028"],
])("on a Tuesday at noon, an event at %s is under %s", (startsAt, expectedTitle) => {
  setDeviceTimeZone("Asia/Tokyo");
  expect(groupEvents([createTestEvent({ startsAt })], TUESDAY_NOON)[0]?.title).toBe(expectedTitle);
});

test("a week starts on Sunday", () => {
  const event = createTestEvent({ startsAt: "2027-05-05T07:00:00-04:00" });
  expect(groupEvents([event], new Date("2027-05-02T12:00:00-04:00"))[0]?.title).toBe("This week");
});

test("upcoming events come earliest first, then past events latest first", () => {
  const events = ["04-01", "06-02", "04-02", "06-01"].map((id) =>
    createTestEvent({ id, startsAt: `2027-${id}T07:00:00-04:00` }),
  );
  expect(groupEvents(events, TUESDAY_NOON).map(({ data }) => data.map(({ id }) => id))).toEqual([
    ["06-01", "06-02"],
    ["04-02", "04-01"],
  ]);
});

describe.each(["America/Los_Angeles", "Asia/Tokyo", "UTC"])("on a phone set to %s", (timeZone) => {
  test.each([
    ["2027-03-13T07:00:00-05:00", "Saturday, March 13"],
    ["2027-03-14T07:00:00-04:00", "Sunday, March 14"],
    ["2027-11-06T07:00:00-04:00", "Saturday, November 6"],
    ["2027-11-07T07:00:00-05:00", "Sunday, November 7"],
  ])("a walk at %s reads 7:00 AM on %s", (startsAt, expectedDate) => {
    setDeviceTimeZone(timeZone);
    const event = createTestEvent({ startsAt });
    expect(formatEventDate(event, TUESDAY_NOON)).toBe(expectedDate);
    expect(formatEventHours(event)).toBe("7:00 AM ET – 9:00 AM ET");
  });
});

test("an end after midnight carries its date", () => {
  const event = createTestEvent({ startsAt: "2027-05-08T23:00:00-04:00" });
  expect(formatEventHours(event)).toBe("11:00 PM – May 9, 1:00 AM");
});
