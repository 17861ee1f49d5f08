import type { RegistrationRecord } from "@sassafras/shared/events/registrationRecord";
import type { SignUpFields } from "@sassafras/shared/events/signUpForm";
import { randomUUID } from "expo-crypto";

import { getUserRecords, useRegistrationStore } from "../../stores/registrationStore";
import { confirm, showStorageFailure, showToast } from "../prompts";
import { removeRecord, updateRecord, updateRecords } from "./registrationRecords";
import { synchronizeRegistrations } from "./registrationSynchronization";

/** After this time the form closes on "Pending", while the request continues. */
const REPLY_TIMEOUT_MS = 4000;

export interface SignUp extends SignUpFields {
  userId: string;
  eventId: string;
  joinWaitlist: boolean;
}

function createPendingRecord(signUp: SignUp): RegistrationRecord {
  const { displayName, joinWaitlist, phone, ...fields } = signUp;
  return {
    ...fields,
    id: randomUUID(),
    phone: phone || null,
    state: "pending",
    createdAt: new Date().toISOString(),
    request: { displayName, joinWaitlist },
    isCancellationPending: false,
    refusalMessage: null,
  };
}

/** Synchronizes, and returns the record as it is after the reply or REPLY_TIMEOUT_MS. */
async function waitForReply(record: RegistrationRecord): Promise<RegistrationRecord | undefined> {
  useRegistrationStore.setState({ awaitedId: record.id });
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, REPLY_TIMEOUT_MS);
    void synchronizeRegistrations().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
  useRegistrationStore.setState({ awaitedId: null });
  return getUserRecords(record.userId).find(({ id }) => id === record.id);
}

/** Queues signUp in place of an earlier failed one. Rejects only when it cannot be stored. */
export async function submitSignUp(signUp: SignUp): Promise<RegistrationRecord | undefined> {
  const record = createPendingRecord(signUp);
  const isEarlierFailure = ({ userId, eventId, state }: RegistrationRecord): boolean =>
    userId === record.userId && eventId === record.eventId && state === "failed";
  await updateRecords((records) => [...records.filter((old) => !isEarlierFailure(old)), record]);
  return waitForReply(record);
}

/** Asks first. A pending record is cancelled on the server too, since it may have arrived there. */
export async function cancelSignUp(record: RegistrationRecord): Promise<void> {
  const isConfirmed = await confirm({
    title: record.state === "waitlisted" ? "Leave the waitlist?" : "Cancel your sign-up?",
    message:
      record.state === "waitlisted"
        ? "You will lose your place in line."
        : "Your seats will go to someone else.",
    confirmLabel: record.state === "waitlisted" ? "Yes, leave" : "Yes, cancel",
    cancelLabel: "Keep my place",
    isDestructive: true,
  });
  if (!isConfirmed) return;
  try {
    await updateRecord(record.id, { isCancellationPending: true, refusalMessage: null });
  } catch {
    showStorageFailure();
    return;
  }
  if (!(await waitForReply(record))) showToast("Sign-up cancelled");
}

export function dismissFailedSignUp(record: RegistrationRecord): void {
  removeRecord(record.id).catch(showStorageFailure);
}
