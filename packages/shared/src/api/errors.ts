import { AxiosError, isAxiosError } from "axios";

import type { ErrorCode } from "./generated";
import { zErrorBody } from "./generated/zod.gen";

/** Why a call failed. Only "server" carries an answer from our own server. */
export type ApiError =
  | { kind: "server"; status: number; code: ErrorCode; message: string }
  | { kind: "timeout" }
  | { kind: "unreachable" }
  /** A reply outside the contract, such as a captive portal's page or a proxy's error. */
  | { kind: "invalid_response" };

/** Classifies what a generated call threw. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return { kind: "invalid_response" };
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return { kind: isTimeout ? "timeout" : "unreachable" };
  }
  const body = zErrorBody.safeParse(error.response.data);
  if (!body.success) return { kind: "invalid_response" };
  return { kind: "server", status: error.response.status, ...body.data };
}
