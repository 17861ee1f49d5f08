import { getCacheState } from "./cacheState";

test.each([
  ["fresh at exactly 30 minutes", "2027-05-01T09:30:00Z", "fresh"],
  ["stale after 30 minutes", "2027-05-01T09:30:01Z", "stale"],
  ["stale at exactly 24 hours", "2027-05-02T09:00:00Z", "stale"],
  ["expired after 24 hours", "2027-05-02T09:00:01Z", "expired"],
])("a snapshot is %s", (_name, now, expected) => {
  expect(getCacheState("2027-05-01T09:00:00Z", new Date(now))).toBe(expected);
});
