import type { PreserveBundle, Species, StateCode } from "../api";
import { getEasternDate } from "../time/easternTime";

export const STATE_NAMES: Record<StateCode, string> = { PA: "Pennsylvania", NJ: "New Jersey" };

// NatureServe's conservation status ranks.
const RANK_MEANINGS: Record<string, string> = {
  X: "presumed gone",
  H: "possibly gone",
  1: "critically imperiled",
  2: "imperiled",
  3: "vulnerable",
  4: "apparently secure",
  5: "secure",
  U: "unrankable",
  NR: "not yet ranked",
  NA: "not ranked",
};
const POPULATIONS: Record<string, string> = {
  B: " as a breeder",
  N: " outside the breeding season",
  M: " as a migrant",
};
const RANK_PATTERN = /^([GNS])([1-5]|NR|NA|[XHU])(?:\1([1-5]))?(\??)([BNM]?)$/;

function describeSingleRank(rank: string, state: StateCode): string | null {
  const match = RANK_PATTERN.exec(rank);
  if (!match) return null;
  const [, scope, level = "", upperLevel, uncertainty, population = ""] = match;
  const range = upperLevel ? ` to ${RANK_MEANINGS[upperLevel]}` : "";
  const area = scope === "G" ? "worldwide" : `in ${scope === "N" ? "the US" : STATE_NAMES[state]}`;
  const qualifier = uncertainty ? "probably " : "";
  return `${qualifier}${RANK_MEANINGS[level]}${range} ${area}${POPULATIONS[population] ?? ""}`;
}

/** "S2: imperiled in Pennsylvania". A code that is not understood is shown as it is. */
export function describeRank(rankCode: string, state: StateCode): string {
  const descriptions = rankCode
    .toUpperCase()
    .split(/[\s,;/]+/)
    .filter(Boolean)
    .map((rank) => describeSingleRank(rank, state));
  return descriptions.includes(null) ? rankCode : `${rankCode}: ${descriptions.join("; ")}`;
}

export function isInSeason(species: Species, now: Date): boolean {
  return species.seasonMonths.includes(Number(getEasternDate(now).slice(5, 7)));
}

function getSpeciesKey({ scientificName, commonName }: Species): string {
  return (scientificName || commonName).trim().toLowerCase();
}

/** The preserves, other than its own, that list species. */
export function findOtherPreserves(
  bundles: readonly PreserveBundle[],
  species: Species,
): PreserveBundle[] {
  const key = getSpeciesKey(species);
  return bundles.filter(
    (bundle) =>
      bundle.preserve.id !== species.preserveId &&
      bundle.species.some((other) => getSpeciesKey(other) === key),
  );
}
