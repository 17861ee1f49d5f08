import type { Visit } from "./visit";
import { getVisitTotals, sortVisits } from "./visitLog";

const trail = { id: "creek", name: "Creek Trail", colorHex: "#2563eb", blaze: "C", lengthKm: 2 };

function buildVisit(changes: Partial<Visit>): Visit {
  return {
    id: "visit",
    date: "2027-03-01",
    preserveId: "heron-run",
    preserveName: "Heron Run Preserve",
    trails: [],
    note: "",
    photos: [],
    walk: null,
    createdAt: "2027-03-01T12:00:00.000Z",
    updatedAt: "2027-03-01T12:00:00.000Z",
    ...changes,
  };
}

test("visits sort by date, then by creation, newest first", () => {
  const visits = [
    buildVisit({ id: "backdated", date: "2027-02-01", createdAt: "2027-03-05T12:00:00.000Z" }),
    buildVisit({ id: "morning" }),
    buildVisit({ id: "evening", createdAt: "2027-03-01T22:00:00.000Z" }),
  ];
  expect(sortVisits(visits).map(({ id }) => id)).toEqual(["evening", "morning", "backdated"]);
});

test("a recorded walk's distance replaces the length of its trails", () => {
  const visits = [
    buildVisit({ trails: [trail] }),
    buildVisit({ trails: [trail], walk: { id: "walk", distanceMeters: 500 } }),
  ];
  expect(getVisitTotals(visits, []).walkedMeters).toBe(2500);
});

test("a visited preserve counts once, also after the feed drops it", () => {
  const visits = [buildVisit({}), buildVisit({}), buildVisit({ preserveId: "dropped" })];
  expect(getVisitTotals(visits, ["heron-run", "kestrel-hill"])).toMatchObject({
    visitCount: 3,
    visitedPreserveCount: 2,
    knownPreserveCount: 3,
  });
});
