import { signIn } from "@sassafras/app/src/services/account/accountCommands";
import { synchronizeAccount } from "@sassafras/app/src/services/account/session";
import { refreshEventsAndRegistrations } from "@sassafras/app/src/services/events/eventServices";
import { submitSignUp, type SignUp } from "@sassafras/app/src/services/events/registrationCommands";
import { useAccountStore } from "@sassafras/app/src/stores/accountStore";
import { getUserRecords } from "@sassafras/app/src/stores/registrationStore";
import { API_PATH_PREFIXES, FakeApi } from "@sassafras/fake-services/apiFake";
import type { Event } from "@sassafras/shared/api";
import { createTestEvent } from "@sassafras/shared/events/testing/testEvent";
import type { RequestListener } from "node:http";

import { createBundle } from "./bundles";
import { createPhone } from "./phone";

export const EMAIL = "visitor@example.org";

export type EventPhone = Awaited<ReturnType<typeof createEventPhone>>;

/** Waits until everything that is queued has been sent, or has failed once. */
export async function synchronizeAll() {
  await Promise.all([synchronizeAccount(), refreshEventsAndRegistrations()]);
}

/** A phone whose server has two preserves and answers with the fake API. */
export async function createEventPhone(events: Event[] = [createTestEvent()]) {
  const phone = await createPhone({ bundles: [createBundle("Oak Hill"), createBundle("Elm Run")] });
  const api = new FakeApi(events);

  /** Without handler, restores the fake API. */
  function setApiHandler(handler: RequestListener = api.handleRequest) {
    API_PATH_PREFIXES.forEach((prefix) => phone.server.handle(prefix, handler));
  }
  setApiHandler();

  return {
    ...phone,
    api,
    setApiHandler,
    async restart() {
      await phone.launch();
      await synchronizeAll();
    },
    async signIn(email = EMAIL) {
      await signIn(email, api.accounts.createCode(email));
      await synchronizeAll();
    },
    goOffline: () => phone.controls.setState({ connectionType: "none" }),
    goOnline: () => phone.controls.setState({ connectionType: "wifi" }),
  };
}

export async function createSignedInPhone(events?: Event[]) {
  const phone = await createEventPhone(events);
  await phone.launch();
  await phone.signIn();
  return phone;
}

/** Submits a sign-up for a party of 2 at the test event, as the signed-in user. */
export function signUp(overrides: Partial<SignUp> = {}) {
  return submitSignUp({
    userId: useAccountStore.getState().profile!.id,
    eventId: "bird-walk",
    displayName: "Test Visitor",
    partySize: 2,
    phone: "",
    notes: "",
    joinWaitlist: false,
    ...overrides,
  });
}

export function getOwnRecords() {
  return getUserRecords(useAccountStore.getState().profile?.id);
}

export function getOwnStates() {
  return getOwnRecords().map(({ state }) => state);
}
