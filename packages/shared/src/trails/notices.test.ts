import { getActiveNotices, getClosures, getUpcomingNotices, isNoticeActive } from "./notices";
import { createNotice, PRESERVE_ID } from "./testing/testBundle";

const now = new Date("2027-05-01T12:00:00-04:00");

test.each([
  { name: "without dates", dates: {}, expected: true },
  { name: "at its start", dates: { startsAt: "2027-05-01T12:00:00-04:00" }, expected: true },
  { name: "before its start", dates: { startsAt: "2027-05-01T12:01:00-04:00" }, expected: false },
  { name: "at its end", dates: { endsAt: "2027-05-01T16:00:00Z" }, expected: false },
])("a notice $name is active: $expected", ({ dates, expected }) => {
  expect(isNoticeActive(createNotice(dates), now)).toBe(expected);
});

test("active notices list a preserve closure, then trail closures, then advisories", () => {
  const notices = [
    createNotice({ id: "advisory", kind: "advisory" }),
    createNotice({ id: "trail" }),
    createNotice({ id: "other", preserveId: "other-woods" }),
    createNotice({ id: "preserve", trailId: null }),
  ];
  const ids = getActiveNotices(notices, PRESERVE_ID, now).map((notice) => notice.id);
  expect(ids).toEqual(["preserve", "trail", "advisory"]);
});

test("an advisory closes nothing", () => {
  const notices = [
    createNotice({ kind: "advisory" }),
    createNotice({ kind: "advisory", trailId: null }),
  ];
  expect(getClosures(notices, PRESERVE_ID, now)).toEqual({
    preserveClosure: undefined,
    closedTrailIds: [],
  });
});

test("two closures of one trail close it once", () => {
  const notices = [createNotice(), createNotice({ id: "second" })];
  expect(getClosures(notices, PRESERVE_ID, now).closedTrailIds).toEqual(["ridge"]);
});

test("a notice is upcoming for the seven days before it starts", () => {
  const notices = [
    createNotice({ id: "in-7-days", startsAt: "2027-05-08T12:00:00-04:00" }),
    createNotice({ id: "in-8-days", startsAt: "2027-05-09T12:00:00-04:00" }),
    createNotice({ id: "active" }),
  ];
  expect(getUpcomingNotices(notices, PRESERVE_ID, now)).toMatchObject([{ id: "in-7-days" }]);
});
