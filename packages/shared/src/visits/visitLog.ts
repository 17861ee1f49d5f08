import type { Visit, VisitFields } from "./visit";

export interface VisitTotals {
  visitCount: number;
  /** Distinct preserves visited. */
  visitedPreserveCount: number;
  /** Published preserves, plus visited ones that the feed has since dropped. */
  knownPreserveCount: number;
  walkedMeters: number;
}

/** Newest date first, and within a date the visit logged last. */
export function sortVisits(visits: readonly Visit[]): Visit[] {
  return [...visits].sort(
    (a, b) => compareDescending(a.date, b.date) || compareDescending(a.createdAt, b.createdAt),
  );
}

/** The recorded distance when the visit has a walk, otherwise the length of its trails. */
export function getWalkedMeters({ walk, trails }: Pick<VisitFields, "walk" | "trails">): number {
  return walk?.distanceMeters ?? trails.reduce((sum, trail) => sum + trail.lengthKm * 1000, 0);
}

export function getVisitTotals(
  visits: readonly Visit[],
  publishedPreserveIds: readonly string[],
): VisitTotals {
  const visitedIds = new Set(visits.map((visit) => visit.preserveId));
  return {
    visitCount: visits.length,
    visitedPreserveCount: visitedIds.size,
    knownPreserveCount: new Set([...publishedPreserveIds, ...visitedIds]).size,
    walkedMeters: visits.reduce((sum, visit) => sum + getWalkedMeters(visit), 0),
  };
}

/** ISO dates sort by code unit, which is far faster on Hermes than localeCompare. */
function compareDescending(a: string, b: string): number {
  return Number(a < b) - Number(a > b);
}
