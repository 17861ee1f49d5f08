import type { Preserve, PreserveBundle, Species } from "@sassafras/shared/api";
import { createTestBundle } from "@sassafras/shared/trails/testing/testBundle";

/** The test preserve under another name, with its id derived from that name. */
export function createBundle(
  name: string,
  overrides: Partial<Preserve> = {},
  species: Partial<Species>[] = [],
): PreserveBundle {
  const bundle = createTestBundle();
  const id = name.toLowerCase().replace(/[^a-z]+/g, "-");
  return {
    ...bundle,
    preserve: { ...bundle.preserve, id, name, ...overrides },
    species: species.map((speciesOverrides, index) => ({
      id: `${id}-species-${index}`,
      preserveId: id,
      commonName: "Virginia bluebells",
      scientificName: "Mertensia virginica",
      type: "plant",
      season: "Spring",
      seasonMonths: [],
      note: "",
      rankCode: null,
      rankFetchedAt: null,
      ...speciesOverrides,
    })),
  };
}
