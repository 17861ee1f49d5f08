import { toApiError } from "@sassafras/shared/api";

/** The inline error for a failed account call. action completes "Connection needed to". */
export function describeFailure(error: unknown, action: string): string {
  const apiError = toApiError(error);
  if (apiError.kind === "server") return apiError.message;
  if (apiError.kind === "timeout") return "That took too long. Check your signal and try again.";
  return `Connection needed to ${action}`;
}

/** The first letters of the first and last words of name. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => Array.from(word).slice(0, 1));
  return [letters[0], letters.slice(1).at(-1)].join("").toUpperCase();
}
