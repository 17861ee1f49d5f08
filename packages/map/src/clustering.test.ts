import { createClusterIndex } from "./clustering";

const neighbors = [
  { lat: 40, lng: -75 },
  { lat: 40, lng: -75.02 },
];
const distantItem = { lat: 39, lng: -74.9 };
const index = createClusterIndex([...neighbors, distantItem]);

function getExpansionZoom(): number {
  const [zoom] = index
    .getClusters(8)
    .flatMap((entry) => (entry.kind === "cluster" ? [entry.expansionZoom] : []));
  return zoom!;
}

test("pins that would overlap form one cluster, and a distant pin stays single", () => {
  expect(index.getClusters(8)).toEqual([
    expect.objectContaining({ kind: "cluster", itemCount: 2 }),
    { kind: "item", item: distantItem },
  ]);
});

test("a cluster splits when the camera rests just short of its expansion zoom", () => {
  expect(index.getClusters(getExpansionZoom() - 0.001)).toHaveLength(3);
});

test("a cluster stays whole one level below its expansion zoom", () => {
  expect(index.getClusters(getExpansionZoom() - 1)).toHaveLength(2);
});
