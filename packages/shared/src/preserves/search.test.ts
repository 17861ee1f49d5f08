import type { Activity, Preserve, Species } from "../api";
import { createTestBundle } from "../trails/testing/testBundle";
import { createSearchIndex, searchPreserves } from "./search";

function createBundle(overrides: Partial<Preserve>, species: Partial<Species>[] = []) {
  const bundle = createTestBundle();
  return {
    ...bundle,
    preserve: { ...bundle.preserve, ...overrides },
    species: species as Species[],
  };
}

const index = createSearchIndex([
  createBundle({ name: "Côte Meadow", activities: ["hike", "birding"] }, [
    { commonName: "Virginia bluebells", scientificName: "Mertensia virginica" },
    { commonName: "Great blue heron", scientificName: "Ardea herodias" },
  ]),
  createBundle({ name: "Miller's Run", highlights: ["Waterfowl blind"], county: "Berks" }),
]);

function search(query: string, activities: Activity[] = []) {
  return searchPreserves(index, query, activities).map(({ bundle, reason }) =>
    reason ? `${bundle.preserve.name}: ${reason.label}` : bundle.preserve.name,
  );
}

test.each([
  ["an empty query keeps every preserve", "  ", ["Côte Meadow", "Miller's Run"]],
  ["case and accents are ignored", "COTE", ["Côte Meadow"]],
  ["apostrophes are ignored", "miller’s", ["Miller's Run"]],
  ["a species matches and is named", "bluebells", ["Côte Meadow: Virginia bluebells"]],
  ["a plural finds the singular", "herons", ["Côte Meadow: Great blue heron"]],
  ["a scientific name matches", "ardea", ["Côte Meadow: Ardea herodias"]],
  ["a highlight matches and is named", "blind", ["Miller's Run: Waterfowl blind"]],
  ["an activity matches", "birding", ["Côte Meadow: Birding"]],
  ["a county matches", "berks", ["Miller's Run: Berks County"]],
  ["the middle of a word in a highlight does not match", "owl", []],
  ["regular expression syntax is plain text", "[a-z]*", []],
])("%s", (_name, query, expected) => {
  expect(search(query)).toEqual(expected);
});

test("a preserve must offer every selected activity", () => {
  expect(search("", ["hike", "birding"])).toEqual(["Côte Meadow"]);
});
