import { getTargetLot } from "./parking";
import { createFix, createTestBundle, PRESERVE_ID } from "./testing/testBundle";

test.each([
  { name: "the same day", chosenAt: "05-01T07:00", now: "05-01T19:00", expected: "North Lot" },
  { name: "past midnight", chosenAt: "05-01T22:00", now: "05-02T01:00", expected: "North Lot" },
  { name: "the next day", chosenAt: "05-01T19:00", now: "05-02T07:00", expected: "Main Lot" },
])("after parking by North Lot, the target $name is $expected", ({ chosenAt, now, expected }) => {
  const { lat, lng } = createFix(400, 760);
  const choice = { preserveId: PRESERVE_ID, lat, lng, chosenAt: `2027-${chosenAt}:00-04:00` };
  const lot = getTargetLot(createTestBundle(), choice, new Date(`2027-${now}:00-04:00`));
  expect(lot?.name).toBe(expected);
});
