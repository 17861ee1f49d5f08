import { randomUUID } from "node:crypto";

import type { SmtpSink } from "@sassafras/fake-services/smtpSink";
import { SAMPLE_EVENTS } from "@sassafras/sample/events";
import type { EventList, Session } from "@sassafras/shared/api";

export const SAMPLE_ACCOUNT = {
  email: "nature-club@example.org",
  displayName: "Sample Nature Club",
};

/** Signs in and registers for the sample's partly booked events, as a visitor would. */
export async function bookSampleSeats(apiUrl: string, mailSink: SmtpSink): Promise<void> {
  const headers = new Headers({ "Content-Type": "application/json" });
  const callApi = async (method: string, path: string, body?: object): Promise<Response> => {
    const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok)
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    return response;
  };

  const { events } = (await (await callApi("GET", "/feed/events.json")).json()) as EventList;
  const unbookedIds = events
    .filter((event) => event.seatsLeft === event.capacity)
    .map(({ id }) => id);
  const bookings = SAMPLE_EVENTS.filter(
    ({ id, bookedSeats }) => bookedSeats && unbookedIds.includes(id),
  );
  if (bookings.length === 0) return;

  const { email, displayName } = SAMPLE_ACCOUNT;
  await callApi("POST", "/auth/codes", { email });
  const sessionResponse = await callApi("POST", "/auth/sessions", {
    email,
    code: mailSink.getSignInCode(email),
  });
  const { token } = (await sessionResponse.json()) as Session;
  headers.set("Authorization", `Bearer ${token}`);
  await callApi("PATCH", "/account", { displayName });
  for (const { id, bookedSeats } of bookings) {
    await callApi("POST", "/registrations", {
      id: randomUUID(),
      eventId: id,
      partySize: bookedSeats,
    });
  }
}
