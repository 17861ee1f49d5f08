import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";

import {
  buildAlerts,
  buildDailyForecast,
  buildHourlyForecast,
  buildObservation,
  buildPoint,
  buildStations,
  getGridCell,
} from "./nwsResponses";

export interface NwsFake {
  /** The value for NWS_BASE_URL. */
  url: string;
  close: () => Promise<void>;
}

interface Reply {
  status: number;
  body: object;
}

const COORDINATE = String.raw`(-?\d+(?:\.\d{1,4})?)`;
const GRID_PATH = String.raw`^/gridpoints/[A-Z]{3}/(\d+),(\d+)`;

/** Each pattern captures two numbers: a latitude and longitude, or a grid cell's x and y. */
const ROUTES: [RegExp, (first: number, second: number, baseUrl: string) => object][] = [
  [
    new RegExp(`^/points/${COORDINATE},${COORDINATE}$`),
    (lat, lng, baseUrl) => buildPoint(baseUrl, getGridCell(lat, lng)),
  ],
  [
    new RegExp(String.raw`^/alerts/active\?point=${COORDINATE},${COORDINATE}$`),
    (lat, lng) => buildAlerts(getGridCell(lat, lng), Date.now()),
  ],
  [new RegExp(`${GRID_PATH}/forecast$`), (x, y) => buildDailyForecast({ x, y }, Date.now())],
  [
    new RegExp(`${GRID_PATH}/forecast/hourly$`),
    (x, y) => buildHourlyForecast({ x, y }, Date.now()),
  ],
  [
    new RegExp(String.raw`${GRID_PATH}/stations(?:\?limit=\d+)?$`),
    (x, y) => buildStations({ x, y }),
  ],
  [
    /^\/stations\/X(\d+)Y(\d+)\/observations\/latest$/,
    (x, y) => buildObservation({ x, y }, Date.now()),
  ],
];

/** Starts a stand-in for api.weather.gov on loopback. Port 0 selects a free port. */
export async function startNwsFake({ port }: { port: number }): Promise<NwsFake> {
  const server = createServer((request, response) => {
    const { status, body } = buildReply(request);
    response.writeHead(status, {
      "Content-Type": status === 200 ? "application/geo+json" : "application/problem+json",
    });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}

function buildReply(request: IncomingMessage): Reply {
  if (!request.headers["user-agent"]) return buildProblem(403, "Forbidden");
  const target = (request.url ?? "").replace(/%2C/gi, ",");
  for (const [pattern, buildBody] of ROUTES) {
    const match = pattern.exec(target);
    if (match) {
      const baseUrl = `http://${request.headers.host}`;
      return { status: 200, body: buildBody(Number(match[1]), Number(match[2]), baseUrl) };
    }
  }
  return buildProblem(404, "Not Found");
}

function buildProblem(status: number, title: string): Reply {
  const type = `https://api.weather.gov/problems/${title.replace(" ", "")}`;
  return { status, body: { status, title, type } };
}
