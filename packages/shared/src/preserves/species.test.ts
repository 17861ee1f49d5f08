import type { Species } from "../api";
import { describeRank, isInSeason } from "./species";

test.each([
  ["S2", "S2: imperiled in Pennsylvania"],
  ["S3S4", "S3S4: vulnerable to apparently secure in Pennsylvania"],
  ["S2B", "S2B: imperiled in Pennsylvania as a breeder"],
  ["S1?", "S1?: probably critically imperiled in Pennsylvania"],
  ["G5, S1", "G5, S1: secure worldwide; critically imperiled in Pennsylvania"],
  ["State endangered", "State endangered"],
])("the rank %s is spelled out as far as it is understood", (rankCode, expected) => {
  expect(describeRank(rankCode, "PA")).toBe(expected);
});

test("a state rank names the preserve's state", () => {
  expect(describeRank("S3", "NJ")).toBe("S3: vulnerable in New Jersey");
});

test("a season ends at Eastern midnight of its last month", () => {
  const species = { seasonMonths: [4] } as Species;

  expect(isInSeason(species, new Date("2027-05-01T03:59:00Z"))).toBe(true);
  expect(isInSeason(species, new Date("2027-05-01T04:00:00Z"))).toBe(false);
});
