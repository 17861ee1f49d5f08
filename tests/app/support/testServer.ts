import type { Notice, Organization, PackPart, PreserveBundle } from "@sassafras/shared/api";
import { strToU8, zipSync } from "fflate";
import { createHash } from "node:crypto";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface Release {
  bundles: PreserveBundle[];
  notices?: Notice[];
  organization?: Organization;
  /** Changes the content of every preserve's tile archive. */
  tileText?: string;
}

const EXTENSIONS = { bundle: "json", photo: "jpg", tiles: "zip" };
const DEFAULT_ORGANIZATION = { name: "Test Land Trust", mission: "We protect land for tests." };

function getDigest(algorithm: string, content: Uint8Array) {
  return createHash(algorithm).update(content).digest("hex");
}

function createArchive(entryName: string, text: string) {
  return zipSync({ [entryName]: strToU8(text) }, { mtime: "2027-01-01" });
}

/** A local server with the feed and packs of a release. Other paths need a handler. */
export async function startTestServer() {
  const documents = new Map<string, Uint8Array>();
  const handlers = new Map<string, RequestListener>();
  const requests: { path: string; status: number }[] = [];

  const server = createServer((request, response) => {
    const path = request.url!;
    const record = { path, status: 0 };
    requests.push(record);
    response.on("finish", () => (record.status = response.statusCode));

    const handler = [...handlers].find(([prefix]) => path.startsWith(prefix))?.[1];
    if (handler) return handler(request, response);
    const content = documents.get(path);
    if (!content) {
      return response.writeHead(404).end(JSON.stringify({ code: "not_found", message: path }));
    }
    const etag = `"${getDigest("md5", content)}"`;
    const isUnchanged = request.headers["if-none-match"] === etag;
    response.writeHead(isUnchanged ? 304 : 200, { etag }).end(isUnchanged ? undefined : content);
  });
  // A slow first render must not outlast an idle socket that the next request reuses.
  server.keepAliveTimeout = 0;
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));

  function setJson(path: string, value: unknown) {
    documents.set(path, strToU8(JSON.stringify(value)));
  }

  function addPart(kind: PackPart["kind"], content: Uint8Array, url?: string): PackPart {
    const hash = getDigest("sha256", content);
    const partUrl = url ?? `/files/${hash}.${EXTENSIONS[kind]}`;
    documents.set(partUrl, content);
    return { kind, url: partUrl, hash, md5: getDigest("md5", content), bytes: content.length };
  }

  function publish({ bundles, notices = [], organization, tileText = "tile" }: Release) {
    const preserves = bundles.map((bundle) => {
      const { id, name, contentVersion, updatedAt, photos } = bundle.preserve;
      const photoUrls = photos.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]);
      const parts = [
        addPart("bundle", strToU8(JSON.stringify(bundle))),
        ...photoUrls.map((url) => addPart("photo", strToU8(url), url)),
        addPart("tiles", createArchive("12/1190/1549.png", `${id} ${tileText}`)),
      ];
      setJson(`/feed/preserves/${id}.json`, bundle);
      setJson(`/feed/packs/${id}.json`, { preserveId: id, contentVersion, parts });
      const packBytes = parts.reduce((total, part) => total + part.bytes, 0);
      return { id, name, contentVersion, updatedAt, packBytes };
    });
    const overview = addPart("tiles", createArchive("9/148/193.png", "overview"));
    setJson("/feed/index.json", { preserves, overview });
    setJson("/feed/notices.json", { notices });
    setJson("/feed/organization.json", organization ?? DEFAULT_ORGANIZATION);
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    publish,
    setJson,
    /** Answers every path that starts with pathPrefix. Returns a function that removes handler. */
    handle(pathPrefix: string, handler: RequestListener) {
      handlers.set(pathPrefix, handler);
      return () => void handlers.delete(pathPrefix);
    },
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}

/** A handler that never answers, as with one bar of signal. */
export const hangRequest: RequestListener = () => {};

export const dropConnection: RequestListener = (request) => void request.socket.destroy();

export const serveCaptivePortal: RequestListener = (_request, response) =>
  void response.writeHead(200, { "content-type": "text/html" }).end("<h1>Guest Wi-Fi</h1>");
