import { classifySky } from "./sky";

test.each([
  ["Mostly Sunny", "clear"],
  ["Partly Sunny", "partlyCloudy"],
  ["Mostly Cloudy", "cloudy"],
  ["Freezing Fog", "fog"],
  ["Sunny then Chance Rain Showers", "rain"],
  ["Snow Showers Likely", "snow"],
  ["Chance Showers And Thunderstorms", "storm"],
  ["", "unknown"],
])("the condition %j is %s", (condition, expected) => {
  expect(classifySky(condition)).toBe(expected);
});
