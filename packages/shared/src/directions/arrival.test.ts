import type { Notice, Preserve } from "../api";
import { createTestBundle } from "../trails/testing/testBundle";
import { describeArrival } from "./arrival";

const preserve: Preserve = {
  ...createTestBundle().preserve,
  openingHours: [{ days: ["sat", "sun"], opensAt: "08:00", closesAt: "17:00" }],
};
const SATURDAY_NOON = new Date("2027-05-08T12:00:00-04:00");

test("an arrival well within opening hours has no note", () => {
  expect(describeArrival(preserve, [], SATURDAY_NOON)).toBeNull();
});

test("a preserve without opening hours has no note", () => {
  expect(describeArrival({ ...preserve, openingHours: [] }, [], SATURDAY_NOON)).toBeNull();
});

test("an arrival before opening names the opening time", () => {
  expect(describeArrival(preserve, [], new Date("2027-05-08T07:30:00-04:00"))).toEqual({
    title: "Closed when you arrive.",
    message: expect.stringMatching(/^Opens at 8:00 AM/),
  });
});

test("an arrival in the last hour names the closing time", () => {
  expect(describeArrival(preserve, [], new Date("2027-05-08T16:30:00-04:00"))).toEqual({
    title: "Closes soon after you arrive.",
    message: expect.stringMatching(/^Closes at 5:00 PM/),
  });
});

test("a closure notice overrides the opening hours", () => {
  const closure: Notice = {
    id: "flood",
    preserveId: preserve.id,
    trailId: null,
    kind: "closure",
    reason: "Flooding",
    startsAt: null,
    endsAt: null,
  };

  expect(describeArrival(preserve, [closure], SATURDAY_NOON)).toEqual({
    title: "Closed when you arrive.",
    message: "Until further notice.",
  });
});
