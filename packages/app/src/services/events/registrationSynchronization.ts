import {
  cancelRegistration,
  createRegistration,
  getRegistrations,
  toApiError,
  type Registration,
} from "@sassafras/shared/api";
import {
  getRefusalMessage,
  mergeRegistrations,
  type RegistrationRecord,
} from "@sassafras/shared/events/registrationRecord";

import type { Unsubscribe } from "../../adapters/types";
import { getActiveSession, isCurrentSession, type ActiveSession } from "../../stores/accountStore";
import { selectListedEvents, useEventStore } from "../../stores/eventStore";
import { isOnline } from "../../stores/networkStore";
import { getUserRecords } from "../../stores/registrationStore";
import { callWithSession, EXPECT_NO_CONTENT, sendDisplayName } from "../account/session";
import { createRetryLoop } from "../retryLoop";
import { refreshEvents } from "./eventFeed";
import { removeRecord, updateRecord, updateRecords } from "./registrationRecords";

/** Rethrows error unless it is a final refusal, so that the request stays queued. */
function requireRefusalMessage(error: unknown): string {
  const message = getRefusalMessage(toApiError(error));
  if (message === null) throw error;
  return message;
}

function saveRegistrations(session: ActiveSession, registrations: Registration[]): Promise<void> {
  return updateRecords((records) =>
    isCurrentSession(session) ? mergeRegistrations(records, registrations) : records,
  );
}

async function sendRegistration(session: ActiveSession, record: RegistrationRecord): Promise<void> {
  const { id, eventId, partySize, phone, notes, request } = record;
  const body = { id, eventId, partySize, phone, notes, joinWaitlist: request?.joinWaitlist };
  try {
    if (request && !session.profile.displayName) {
      await sendDisplayName(session, request.displayName);
    }
    const { data: registration } = await callWithSession(session, (options) =>
      createRegistration({ ...options, body }),
    );
    await saveRegistrations(session, [registration]);
  } catch (error) {
    await updateRecord(id, { state: "failed", refusalMessage: requireRefusalMessage(error) });
  }
}

async function sendCancellation(session: ActiveSession, id: string): Promise<void> {
  try {
    await callWithSession(session, (options) =>
      cancelRegistration({ ...options, ...EXPECT_NO_CONTENT, path: { id } }),
    );
    await removeRecord(id);
  } catch (error) {
    const refusalMessage = requireRefusalMessage(error);
    await updateRecord(id, { isCancellationPending: false, refusalMessage });
  }
}

/** Cancellations go first, since the server allows one active registration for each event. */
async function sendQueuedRequests(): Promise<void> {
  // The session and the records are read again for each request, because the user can change both.
  for (let session = getActiveSession(); session; session = getActiveSession()) {
    const records = getUserRecords(session.profile.id);
    const cancellation = records.find((record) => record.isCancellationPending);
    const pendingRecord = records.find((record) => record.state === "pending");
    if (cancellation) await sendCancellation(session, cancellation.id);
    else if (pendingRecord) await sendRegistration(session, pendingRecord);
    else return;
  }
}

/**
 * The server omits the registrations of removed events, and the phone keeps those as history. When
 * the event is listed, its id was published again with an empty attendee list.
 */
function isObsolete(record: RegistrationRecord, registrations: Registration[]): boolean {
  const eventState = useEventStore.getState();
  return (
    record.request === null &&
    !registrations.some(({ id }) => id === record.id) &&
    !eventState.hasRefreshFailed &&
    selectListedEvents(eventState).some(({ id }) => id === record.eventId)
  );
}

async function refreshRegistrations(session: ActiveSession): Promise<void> {
  const { registrations } = (await callWithSession(session, getRegistrations)).data;
  await saveRegistrations(session, registrations);
  await refreshEvents();
  await updateRecords((records) =>
    records.filter(
      (record) => record.userId !== session.profile.id || !isObsolete(record, registrations),
    ),
  );
}

async function synchronizeOnce(): Promise<void> {
  if (!isOnline()) return;
  await sendQueuedRequests();
  const session = getActiveSession();
  if (session) await refreshRegistrations(session);
}

const registrationLoop = createRetryLoop(synchronizeOnce);

/** Sends the signed-in account's queued requests and reads its registrations. Never rejects. */
export function synchronizeRegistrations(): Promise<void> {
  return registrationLoop.run();
}

export function startRegistrationSynchronization(): Unsubscribe {
  return registrationLoop.start();
}
