import { z } from "zod";

import { zRegistration, type ApiError, type Registration } from "../api";

/** A registration as the phone stores it. A cancelled one is removed once the server knows. */
export const registrationRecordSchema = zRegistration.extend({
  /** Present until the server has the registration. */
  request: z.object({ displayName: z.string(), joinWaitlist: z.boolean() }).nullable(),
  isCancellationPending: z.boolean(),
  /** Why the server refused the registration, when state is "failed", or else its cancellation. */
  refusalMessage: z.string().nullable(),
});

export type RegistrationRecord = z.infer<typeof registrationRecordSchema>;

/** True when record holds a request that the server has not answered. */
export function isUnsent(record: RegistrationRecord): boolean {
  return record.state === "pending" || record.isCancellationPending;
}

/** True when record holds seats, waits for them, or asks for them. */
export function isActive(record: RegistrationRecord): boolean {
  return record.state !== "failed" && !record.isCancellationPending;
}

/** The message of a final refusal. Null when the same request may succeed later. */
export function getRefusalMessage(error: ApiError): string | null {
  if (error.kind !== "server" || error.status >= 500) return null;
  return [401, 408, 429].includes(error.status) ? null : error.message;
}

/** The record that describes the user's standing for eventId, out of one user's records. */
export function findCurrentRecord(
  records: readonly RegistrationRecord[],
  eventId: string,
): RegistrationRecord | undefined {
  const candidates = records.filter((record) => record.eventId === eventId);
  return (
    candidates.find((record) => isActive(record) && record.state !== "pending") ??
    candidates.find(isActive) ??
    candidates[0]
  );
}

/** Applies the server's registrations to records. A queued cancellation stays queued. */
export function mergeRegistrations(
  records: readonly RegistrationRecord[],
  registrations: readonly Registration[],
): RegistrationRecord[] {
  const serverRecords = registrations
    .filter(({ state }) => state !== "cancelled")
    .map((registration): RegistrationRecord => {
      const stored = records.find(({ id }) => id === registration.id);
      return {
        ...registration,
        request: null,
        isCancellationPending: stored?.isCancellationPending ?? false,
        refusalMessage: stored?.state === "failed" ? null : (stored?.refusalMessage ?? null),
      };
    });

  const isSuperseded = (record: RegistrationRecord): boolean =>
    registrations.some(({ id }) => id === record.id) ||
    (record.state === "failed" &&
      serverRecords.some(
        (other) =>
          other.userId === record.userId && other.eventId === record.eventId && isActive(other),
      ));
  return [...records.filter((record) => !isSuperseded(record)), ...serverRecords];
}
