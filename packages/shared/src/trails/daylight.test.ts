import { type DaySchedule, getDaylight, getTurnBackWarning } from "./daylight";

const createTime = (clockTime: string) => new Date(`2027-05-01T${clockTime}:00-04:00`);
const schedule: DaySchedule = {
  sunrise: createTime("06:00"),
  sunset: createTime("20:00"),
  closesAt: undefined,
};

function getWarningAt(clockTime: string, walkMinutes: number, closesAt?: Date) {
  const now = createTime(clockTime);
  return getTurnBackWarning(getDaylight({ ...schedule, closesAt }, now), walkMinutes * 60, now);
}

test.each([
  { closing: "17:00", expected: { kind: "closing", time: createTime("17:00") } },
  { closing: "20:00", expected: { kind: "sunset", time: createTime("20:00") } },
  { closing: "22:00", expected: { kind: "sunset", time: createTime("20:00") } },
])("the deadline is $expected.kind when the preserve closes at $closing", (testCase) => {
  const closesAt = createTime(testCase.closing);
  expect(getDaylight({ ...schedule, closesAt }, createTime("12:00"))).toEqual({
    phase: "day",
    deadline: testCase.expected,
  });
});

test("there is no deadline before sunrise", () => {
  expect(getDaylight(schedule, createTime("05:00")).phase).toBe("beforeSunrise");
  expect(getWarningAt("05:00", 60)).toBeUndefined();
});

test("there is no warning with more than 20 minutes to spare", () => {
  expect(getWarningAt("18:59", 40)).toBeUndefined();
});

test("the turn-back time is announced 20 minutes ahead", () => {
  expect(getWarningAt("19:00", 40)).toMatchObject({
    turnBackAt: createTime("19:20"),
    isLate: false,
  });
});

test("the warning is late once the walk back would end after the deadline", () => {
  expect(getWarningAt("19:21", 40)?.isLate).toBe(true);
});

test("after sunset the warning refers to closing", () => {
  expect(getWarningAt("21:30", 40, createTime("22:00"))?.deadline.kind).toBe("closing");
});

test("a visitor beside the car gets no warning", () => {
  expect(getWarningAt("19:59", 1)).toBeUndefined();
});
