import type { ErrorCode } from "@sassafras/shared/api";

/** An error reply of the fake API. */
export class ReplyError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
