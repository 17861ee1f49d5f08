import { pickElement, type Random } from "./random";

const NATURE_WORDS = (
  "Alder,Beaver,Birch,Buck,Cedar,Chestnut,Clover,Crooked,Deer,Dogwood,Elk,Fox,Hickory,Holly,Laurel," +
  "Locust,Maple,Mill,Mulberry,Otter,Pigeon,Pine,Plum,Rock,Spring,Stony,Sycamore,Trout,Walnut,Willow"
).split(",");
const LANDMARK_WORDS = (
  "Bethel,Brick Kiln,Church,Covered Bridge,County Line,Creamery,Fairview,Ferry,Forge,Grange,Gristmill," +
  "Harmony,Meetinghouse,Orchard,Paper Mill,Quarry,Sawmill,Schoolhouse,Station,Stone Barn,Tannery,Union"
).split(",");

export function createStreamName(random: Random): string {
  return `${pickElement(random, NATURE_WORDS)} ${pickElement(random, ["Run", "Creek", "Brook", "Branch"])}`;
}

export function createRoadName(random: Random): string {
  if (random() < 0.4) return `${pickElement(random, LANDMARK_WORDS)} Road`;
  return `${pickElement(random, NATURE_WORDS)} ${pickElement(random, ["Hill", "Hollow", "Grove", "Valley"])} Road`;
}

export function createStreetName(random: Random): string {
  return `${pickElement(random, NATURE_WORDS)} ${pickElement(random, ["Lane", "Drive", "Way", "Court"])}`;
}
