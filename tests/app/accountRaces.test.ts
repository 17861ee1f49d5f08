import { deleteCurrentAccount, signOut } from "@sassafras/app/src/services/account/accountCommands";
import { useAccountStore } from "@sassafras/app/src/stores/accountStore";

import { createSignedInPhone, signUp } from "./support/events";
import { serveCaptivePortal } from "./support/testServer";

const OTHER_EMAIL = "other@example.org";

test("signing out offline ends the session even when the profile cannot be removed", async () => {
  const phone = await createSignedInPhone();
  phone.goOffline();
  jest
    .spyOn(phone.adapters.keyValueStorage, "removeItem")
    .mockRejectedValue(new Error("disk full"));

  await signOut();
  await phone.restart();

  expect(useAccountStore.getState().token).toBeNull();
});

test("a deletion that the server confirmed succeeds even when storage fails", async () => {
  const phone = await createSignedInPhone();
  phone.server.handle("/registrations", serveCaptivePortal);
  await signUp();
  jest
    .spyOn(phone.adapters.keyValueStorage, "removeItem")
    .mockRejectedValue(new Error("disk full"));

  await deleteCurrentAccount();

  expect(useAccountStore.getState().profile).toBeNull();
});

test("a late reply to a deletion does not sign out the next account", async () => {
  const phone = await createSignedInPhone();
  const requestArrival = new Promise<() => void>((resolve) => {
    phone.server.handle("/account", (_request, response) =>
      resolve(() => response.writeHead(204).end()),
    );
  });
  const deletion = deleteCurrentAccount();
  const sendReply = await requestArrival;
  phone.setApiHandler();
  await phone.signIn(OTHER_EMAIL);

  sendReply();
  await deletion;

  expect(useAccountStore.getState().profile?.email).toBe(OTHER_EMAIL);
});
