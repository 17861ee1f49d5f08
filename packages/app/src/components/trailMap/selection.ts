import type { PreserveBundle } from "@sassafras/shared/api";

/** What the sheet describes. */
export type Selection =
  | { kind: "poi"; id: string }
  /** offeredIds holds every trail that the tap touched, including id. */
  | { kind: "trail"; id: string; offeredIds: string[] };

/** Selects the first of trailIds and offers them all. Undefined when there are none. */
export function selectTrails(trailIds: string[]): Selection | undefined {
  const [id] = trailIds;
  return id === undefined ? undefined : { kind: "trail", id, offeredIds: trailIds };
}

/** False for a link or a selection that a later publish has made obsolete. */
export function isSelectionValid({ kind, id }: Selection, bundle: PreserveBundle): boolean {
  return (kind === "trail" ? bundle.trails : bundle.pois).some((item) => item.id === id);
}
