import { isAxiosError, type AxiosResponse } from "axios";

import { client } from "./generated/client.gen";

const REQUEST_TIMEOUT_MS = 15_000;

/** Points every generated call at the server. */
export function configureClient(baseUrl: string): void {
  client.setConfig({ baseURL: baseUrl.replace(/\/+$/, ""), timeout: REQUEST_TIMEOUT_MS });
}

/** Turns a server-relative URL from a reply into an absolute one. */
export function getAbsoluteUrl(relativeUrl: string): string {
  return `${client.getConfig().baseURL}${relativeUrl}`;
}

/** The body of a reply together with its ETag, for the next conditional request. */
export interface Tagged<Data> {
  data: Data;
  etag: string | null;
}

/** Repeats a GET with If-None-Match. Returns cached itself when the server answers 304. */
export async function fetchIfChanged<Data>(
  call: (options: { headers: Record<string, string> }) => Promise<AxiosResponse<Data>>,
  cached: Tagged<Data> | null,
): Promise<Tagged<Data>> {
  try {
    const response = await call({ headers: cached?.etag ? { "If-None-Match": cached.etag } : {} });
    const etag: unknown = response.headers.etag;
    return { data: response.data, etag: typeof etag === "string" ? etag : null };
  } catch (error) {
    if (cached && isAxiosError(error) && error.response?.status === 304) return cached;
    throw error;
  }
}
