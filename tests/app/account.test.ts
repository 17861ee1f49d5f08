import {
  deleteCurrentAccount,
  requestSignInCode,
  signOut,
} from "@sassafras/app/src/services/account/accountCommands";
import { setFavorite } from "@sassafras/app/src/services/favorites";
import { useAccountStore } from "@sassafras/app/src/stores/accountStore";
import { useFavoriteStore } from "@sassafras/app/src/stores/favoriteStore";

import {
  createSignedInPhone,
  EMAIL,
  getOwnStates,
  signUp,
  synchronizeAll,
  type EventPhone,
} from "./support/events";
import { serveCaptivePortal } from "./support/testServer";

async function readPlainStorage({ adapters: { keyValueStorage } }: EventPhone) {
  return JSON.stringify(await keyValueStorage.multiGet(await keyValueStorage.getAllKeys()));
}

/** An uninstall on iOS, which keeps secure storage. */
async function reinstallApp(phone: EventPhone) {
  const { keyValueStorage } = phone.adapters;
  for (const key of await keyValueStorage.getAllKeys()) await keyValueStorage.removeItem(key);
  await phone.restart();
}

test("the session survives a restart, and its token is only in secure storage", async () => {
  const phone = await createSignedInPhone();
  const { token } = useAccountStore.getState();

  await phone.restart();

  expect(useAccountStore.getState()).toMatchObject({ token, profile: { email: EMAIL } });
  expect(await readPlainStorage(phone)).not.toContain(token);
});

test("signing out offline revokes the token later, past a restart and a captive portal", async () => {
  const phone = await createSignedInPhone();
  phone.goOffline();
  await signOut();
  phone.setApiHandler(serveCaptivePortal);
  phone.goOnline();
  await phone.restart();
  expect(useAccountStore.getState().profile).toBeNull();

  phone.setApiHandler();
  await synchronizeAll();

  expect(phone.api.accounts.profilesByToken.size).toBe(0);
  expect(await phone.adapters.secureStorage.getItem("sassafras.credentials")).toBeNull();
});

test("signing out removes the profile and the sent registrations from the phone", async () => {
  const phone = await createSignedInPhone();
  await signUp({ phone: "610 555 0100" });

  await signOut();

  expect(await readPlainStorage(phone)).not.toMatch(/610 555 0100|visitor@|Test Visitor/);
});

test("a reinstall starts as a guest, and revokes the token that iOS kept", async () => {
  const phone = await createSignedInPhone();

  await reinstallApp(phone);

  expect(useAccountStore.getState()).toMatchObject({ profile: null, token: null });
  expect(phone.api.accounts.profilesByToken.size).toBe(0);
});

test("registrations come back after a reinstall and a sign-in", async () => {
  const phone = await createSignedInPhone();
  await signUp();

  await reinstallApp(phone);
  await phone.signIn();

  expect(getOwnStates()).toEqual(["confirmed"]);
});

test("deletion releases the seats and drops queued sign-ups, and keeps favorites", async () => {
  const phone = await createSignedInPhone();
  await setFavorite("oak-hill", true);
  await signUp();
  phone.server.handle("/registrations", serveCaptivePortal);
  await signUp({ eventId: "owl-prowl", notes: "Queued note" });

  await deleteCurrentAccount();
  await phone.restart();

  expect(phone.api.bookings.getEvent("bird-walk").seatsLeft).toBe(3);
  expect(await readPlainStorage(phone)).not.toMatch(/Queued note|visitor@/);
  expect(useFavoriteStore.getState().favorites).toHaveLength(1);
});

test.each([
  ["a deletion", deleteCurrentAccount],
  ["a code request", () => requestSignInCode(EMAIL)],
])("a captive portal's 200 fails %s", async (_name, sendRequest) => {
  const phone = await createSignedInPhone();
  phone.setApiHandler(serveCaptivePortal);

  await expect(sendRequest()).rejects.toThrow("status code 200");

  expect(useAccountStore.getState().profile?.email).toBe(EMAIL);
});
