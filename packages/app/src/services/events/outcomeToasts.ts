import type { RegistrationRecord } from "@sassafras/shared/events/registrationRecord";

import type { Unsubscribe } from "../../adapters/types";
import { useAccountStore } from "../../stores/accountStore";
import { selectEvent, useEventStore } from "../../stores/eventStore";
import { useRegistrationStore } from "../../stores/registrationStore";
import { showToast } from "../prompts";

function getOutcomeMessage(
  record: RegistrationRecord,
  previous: RegistrationRecord,
): string | null {
  const title = selectEvent(useEventStore.getState(), record.eventId)?.title ?? "the event";
  if (record.isCancellationPending) return null;
  if (previous.isCancellationPending) return `Your sign-up for ${title} could not be cancelled.`;
  if (record.state === previous.state) return null;
  if (record.state === "failed") return `Your sign-up for ${title} did not go through.`;
  if (record.state === "waitlisted") return `You’re on the waitlist for ${title}.`;
  return `You have seats at ${title}.`;
}

/** Reports the replies that arrive after the form has closed, on whichever screen is open. */
export function startOutcomeToasts(): Unsubscribe {
  return useRegistrationStore.subscribe(({ records, awaitedId }, previousState) => {
    const userId = useAccountStore.getState().profile?.id;
    for (const record of records) {
      const previous = previousState.records.find(({ id }) => id === record.id);
      if (!previous || record.userId !== userId || record.id === awaitedId) continue;
      const message = getOutcomeMessage(record, previous);
      if (message) showToast(message);
    }
  });
}
