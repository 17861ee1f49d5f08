import type { Event, Preserve } from "@sassafras/shared/api";

import { getAdapters } from "../../adapters/registry";
import { offerSettings } from "../links";
import { showToast } from "../prompts";

const PERMISSION_PROMPT = {
  title: "Allow calendar access",
  message: "To add events to your calendar, allow Sassafras to use it in Settings.",
};

/** Opens the system's form for a calendar entry. Never rejects. */
export async function addToCalendar(event: Event, preserve: Preserve | undefined): Promise<void> {
  try {
    const result = await getAdapters().calendar.addEntry({
      title: event.title,
      startsAt: new Date(event.startsAt),
      endsAt: new Date(event.endsAt),
      location: preserve ? `${preserve.name}, ${preserve.state} ${preserve.zip}`.trim() : "",
      notes: event.description,
    });
    if (result === "saved") showToast("Added to your calendar");
    if (result === "denied") await offerSettings(PERMISSION_PROMPT);
  } catch {
    showToast("No calendar app could be opened.");
  }
}
