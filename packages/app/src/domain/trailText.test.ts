import { createNotice, createTestBundle } from "@sassafras/shared/trails/testing/testBundle";

import { formatNoticeTitle } from "./noticeText";
import { getColorName } from "./trailText";

test.each([
  ["#dc2626", "Red"],
  ["#ea580c", "Orange"],
  ["#eab308", "Yellow"],
  ["#15803d", "Green"],
  ["#0d9488", "Teal"],
  ["#2563eb", "Blue"],
  ["#a78bfa", "Purple"],
  ["#78350f", "Brown"],
  ["#ffffff", "White"],
])("%s blazes are called %s", (colorHex, expected) => {
  expect(getColorName(colorHex)).toBe(expected);
});

test.each([
  { notice: {}, expected: "Ridge Trail closed." },
  {
    notice: { endsAt: "2027-05-10T00:00:00-04:00" },
    expected: "Ridge Trail closed through May 9.",
  },
  {
    notice: { trailId: null, startsAt: "2027-05-03T00:00:00-04:00" },
    expected: "Preserve closed from May 3.",
  },
])("a notice is titled $expected", ({ notice, expected }) => {
  const now = new Date("2027-05-01T12:00:00-04:00");
  expect(formatNoticeTitle(createNotice(notice), createTestBundle().trails, now)).toBe(expected);
});
