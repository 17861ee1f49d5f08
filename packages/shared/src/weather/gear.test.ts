import type { WeatherSnapshot } from "../api";
import { type Gear, recommendGear } from "./gear";

const today = "2027-05-01";
const mildSnapshot: WeatherSnapshot = {
  preserveId: "heron-run",
  tempC: 21,
  condition: "Cloudy",
  windKph: 5,
  precipProb: 10,
  daily: [],
  alerts: [],
  fetchedAt: "2027-05-01T14:00:00Z",
};
const showers = { minC: 10, maxC: 22, condition: "Showers" };

test.each<[string, Partial<WeatherSnapshot>, Gear[]]>([
  ["a mild day", {}, ["water"]],
  ["a 40% chance of rain", { precipProb: 40 }, ["rainJacket", "water"]],
  ["showers later today", { daily: [{ ...showers, date: today }] }, ["rainJacket", "water"]],
  ["showers tomorrow", { daily: [{ ...showers, date: "2027-05-02" }] }, ["water"]],
  ["a cool, sunny day", { tempC: 17, condition: "Sunny" }, ["lightLayer", "sunscreen", "water"]],
  ["a hot day", { tempC: 30 }, ["extraWater"]],
  ["a windy day", { windKph: 30 }, ["windbreaker", "water"]],
  [
    "snow",
    { tempC: -2, condition: "Snow", precipProb: 90 },
    ["warmCoat", "hatAndGloves", "boots", "water"],
  ],
  ["missing values", { tempC: null, windKph: null, precipProb: null }, ["water"]],
])("the gear for %s", (_name, changes, expected) => {
  const snapshot = { ...mildSnapshot, ...changes };
  expect(recommendGear({ snapshot, today, daylightMinutesLeft: 300 })).toEqual(expected);
});

test.each([60, 0])("a flashlight replaces sunscreen with %s daylight minutes left", (minutes) => {
  const snapshot = { ...mildSnapshot, condition: "Clear" };
  expect(recommendGear({ snapshot, today, daylightMinutesLeft: minutes })).toEqual([
    "flashlight",
    "water",
  ]);
});
