/** Response bodies in the format of api.weather.gov, derived only from the grid cell and the time. */

export interface GridCell {
  x: number;
  y: number;
}

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const TIME_ZONE = "America/New_York";
const DAY_START_HOUR = 6;
const NIGHT_START_HOUR = 18;
const OFFICE = "PHI";

/** About 2.5 km, the size of the provider's cells. */
const CELLS_PER_DEGREE = 40;

const SKIES = [
  { day: "Sunny", night: "Clear", precipitationPercent: 0 },
  { day: "Partly Sunny", night: "Partly Cloudy", precipitationPercent: 10 },
  { day: "Rain Showers Likely", night: "Chance Rain Showers", precipitationPercent: 70 },
  { day: "Mostly Sunny", night: "Mostly Clear", precipitationPercent: 5 },
  { day: "Cloudy", night: "Mostly Cloudy", precipitationPercent: 20 },
] as const;

const offsetFormat = new Intl.DateTimeFormat("en-US", {
  timeZone: TIME_ZONE,
  timeZoneName: "longOffset",
});

export function getGridCell(lat: number, lng: number): GridCell {
  return {
    x: Math.floor((lng + 180) * CELLS_PER_DEGREE),
    y: Math.floor((lat + 90) * CELLS_PER_DEGREE),
  };
}

export function buildPoint(baseUrl: string, cell: GridCell): object {
  const gridUrl = `${baseUrl}/gridpoints/${OFFICE}/${cell.x},${cell.y}`;
  return buildFeature({
    gridId: OFFICE,
    gridX: cell.x,
    gridY: cell.y,
    forecast: `${gridUrl}/forecast`,
    forecastHourly: `${gridUrl}/forecast/hourly`,
    observationStations: `${gridUrl}/stations`,
    timeZone: TIME_ZONE,
  });
}

export function buildDailyForecast(cell: GridCell, now: number): object {
  const periods = [];
  let start = floorToHour(now);
  while (periods.length < 14) {
    let end = start + HOUR_MS;
    while (isDaytime(end) === isDaytime(start)) end += HOUR_MS;
    // A day reports its high, near 15:00, and a night its low, near 03:00.
    periods.push(buildPeriod(cell, start, end, getTemperatureC(cell, end - 3 * HOUR_MS)));
    start = end;
  }
  return buildForecast(periods, now);
}

export function buildHourlyForecast(cell: GridCell, now: number): object {
  const periods = Array.from({ length: 48 }, (_, index) => {
    const start = floorToHour(now) + index * HOUR_MS;
    return buildPeriod(cell, start, start + HOUR_MS, getTemperatureC(cell, start));
  });
  return buildForecast(periods, now);
}

/** The identifier encodes the cell, so that an observation agrees with the cell's forecast. */
export function buildStations(cell: GridCell): object {
  return buildCollection([{ stationIdentifier: `X${cell.x}Y${cell.y}` }]);
}

export function buildObservation(cell: GridCell, now: number): object {
  return buildFeature({
    timestamp: new Date(now - HOUR_MS / 6).toISOString(),
    textDescription: describeSky(cell, now).replace(/^Chance | Likely$/, ""),
    temperature: { unitCode: "wmoUnit:degC", value: getTemperatureC(cell, now) },
    windSpeed: { unitCode: "wmoUnit:km_h-1", value: getWindKph(cell) },
  });
}

/** One cell in three has an alert. */
export function buildAlerts(cell: GridCell, now: number): object {
  if ((cell.x + cell.y) % 3 !== 0) return buildCollection([]);
  const ends = formatLocalTime(floorToHour(now) + 30 * HOUR_MS);
  return buildCollection([
    {
      id: `urn:oid:2.49.0.1.840.0.${cell.x}.${cell.y}`,
      status: "Actual",
      messageType: "Alert",
      event: "Flood Watch",
      severity: "Moderate",
      expires: ends,
      ends,
      description:
        "* WHAT...Flooding caused by excessive rainfall is possible.\n\n" +
        "* IMPACTS...Creeks and streams may rise out of their banks, and\n" +
        "low-water crossings may be flooded.",
      instruction: "Monitor later forecasts and be alert for possible\nFlood Warnings.",
    },
  ]);
}

function buildFeature(properties: object): object {
  return { type: "Feature", properties };
}

function buildCollection(propertiesList: object[]): object {
  return { type: "FeatureCollection", features: propertiesList.map(buildFeature) };
}

function buildForecast(periods: object[], now: number): object {
  return buildFeature({
    units: "us",
    generatedAt: new Date(now).toISOString(),
    updateTime: new Date(floorToHour(now)).toISOString(),
    periods: periods.map((period, index) => ({ number: index + 1, ...period })),
  });
}

function buildPeriod(cell: GridCell, start: number, end: number, temperatureC: number): object {
  const windKph = getWindKph(cell);
  return {
    startTime: formatLocalTime(start),
    endTime: formatLocalTime(end),
    isDaytime: isDaytime(start),
    temperature: { unitCode: "wmoUnit:degC", value: temperatureC },
    probabilityOfPrecipitation: {
      unitCode: "wmoUnit:percent",
      value: getSky(cell, start).precipitationPercent,
    },
    windSpeed: { unitCode: "wmoUnit:km_h-1", minValue: windKph, maxValue: windKph + 8 },
    shortForecast: describeSky(cell, start),
  };
}

/** An annual and a diurnal sinusoid around the region's mean, plus a day-to-day variation. */
function getTemperatureC(cell: GridCell, time: number): number {
  const date = new Date(time);
  const dayOfYear = (time - Date.UTC(date.getUTCFullYear(), 0, 1)) / DAY_MS;
  const annual = -12 * Math.cos((2 * Math.PI * (dayOfYear - 20)) / 365);
  const diurnal = 5 * Math.cos((2 * Math.PI * (getLocalHour(time) - 15)) / 24);
  const variation = 3 * Math.sin(1.7 * dayOfYear + cell.x + cell.y);
  return Math.round(10 * (13 + annual + diurnal + variation)) / 10;
}

function getWindKph(cell: GridCell): number {
  return 6 + ((cell.x + 2 * cell.y) % 14);
}

function getSky(cell: GridCell, time: number): (typeof SKIES)[number] {
  const localDayIndex = Math.floor(toLocalClock(time).getTime() / DAY_MS);
  return SKIES[(cell.x + localDayIndex) % SKIES.length] ?? SKIES[0];
}

function describeSky(cell: GridCell, time: number): string {
  const sky = getSky(cell, time);
  const description = isDaytime(time) ? sky.day : sky.night;
  return getTemperatureC(cell, time) < 1 ? description.replace("Rain", "Snow") : description;
}

function floorToHour(time: number): number {
  return time - (time % HOUR_MS);
}

function isDaytime(time: number): boolean {
  const hour = getLocalHour(time);
  return hour >= DAY_START_HOUR && hour < NIGHT_START_HOUR;
}

function getLocalHour(time: number): number {
  return toLocalClock(time).getUTCHours();
}

/** For example "-05:00". */
function getUtcOffset(time: number): string {
  return offsetFormat.format(time).slice(-6);
}

/** A Date whose UTC fields are the local clock time. */
function toLocalClock(time: number): Date {
  return new Date(time + Number.parseInt(getUtcOffset(time), 10) * HOUR_MS);
}

function formatLocalTime(time: number): string {
  return toLocalClock(time).toISOString().slice(0, 19) + getUtcOffset(time);
}
