import type { Activity, PreserveBundle } from "../api";

export const ACTIVITY_LABELS: Record<Activity, string> = {
  hike: "Hiking",
  birding: "Birding",
  trail_run: "Trail running",
  nature_study: "Nature study",
  dog_walk: "Dog walking",
  snowshoe: "Snowshoeing",
};

/** What matched, when it was not the preserve's name. */
export interface MatchReason {
  kind: "species" | "highlight" | "activity" | "county";
  label: string;
}

export interface SearchResult {
  bundle: PreserveBundle;
  reason: MatchReason | null;
}

interface SearchField {
  text: string;
  reason: MatchReason | null;
}

export type SearchIndex = { bundle: PreserveBundle; fields: SearchField[] }[];

/** Ignores case, accents and punctuation. Each word gets a leading space, to match word starts. */
function normalizeText(text: string): string {
  // Most text needs none of the slower steps.
  if (/^[a-z0-9 ]*$/i.test(text)) return ` ${text.toLowerCase()}`;
  const words = text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/[\s.,;:!?()/&"“”–—-]+/g, " ");
  return ` ${words.trim()}`;
}

function createField(kind: MatchReason["kind"], label: string): SearchField {
  return { text: normalizeText(label), reason: { kind, label } };
}

function getFields({ preserve, species }: PreserveBundle): SearchField[] {
  return [
    { text: normalizeText(preserve.name), reason: null },
    ...preserve.activities.map((activity) => createField("activity", ACTIVITY_LABELS[activity])),
    ...species.map(({ commonName }) => createField("species", commonName)),
    ...preserve.highlights.map((highlight) => createField("highlight", highlight)),
    ...species.map(({ scientificName }) => createField("species", scientificName)),
    ...(preserve.county ? [createField("county", `${preserve.county} County`)] : []),
  ];
}

/** Create it once for each list of bundles. Results keep the order of bundles. */
export function createSearchIndex(bundles: readonly PreserveBundle[]): SearchIndex {
  return bundles.map((bundle) => ({ bundle, fields: getFields(bundle) }));
}

/** A name matches anywhere. Other text matches at word starts, so "owl" does not find "fowl". */
function isMatch({ text, reason }: SearchField, terms: readonly string[]): boolean {
  return terms.every((term) => text.includes(reason ? ` ${term}` : term));
}

/** The preserves that offer all of activities and have one field with every word of query. */
export function searchPreserves(
  index: SearchIndex,
  query: string,
  activities: readonly Activity[],
): SearchResult[] {
  // Dropping a plural "s" lets "herons" find "Great blue heron".
  const terms = normalizeText(query)
    .split(" ")
    .filter(Boolean)
    .map((term) => term.replace(/^(.{3,})s$/, "$1"));

  return index.flatMap(({ bundle, fields }) => {
    if (!activities.every((activity) => bundle.preserve.activities.includes(activity))) return [];
    const field = fields.find((candidate) => isMatch(candidate, terms));
    return field ? [{ bundle, reason: field.reason }] : [];
  });
}
