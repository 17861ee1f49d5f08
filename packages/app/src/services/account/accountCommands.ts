import { createSession, createSignInCode, deleteAccount } from "@sassafras/shared/api";
import { isUnsent } from "@sassafras/shared/events/registrationRecord";

import { getActiveSession, useAccountStore, type ActiveSession } from "../../stores/accountStore";
import { updateRecords } from "../events/registrationRecords";
import { synchronizeRegistrations } from "../events/registrationSynchronization";
import { showStorageFailure } from "../prompts";
import { storedProfile, writeCredentials } from "./accountStorage";
import { callWithSession, EXPECT_NO_CONTENT, sendDisplayName, synchronizeAccount } from "./session";

function requireSession(): ActiveSession {
  const session = getActiveSession();
  if (!session) throw new Error("requireSession was called without an active session");
  return session;
}

/** Switches to session, or to a guest when it is null, and retires the previous token. */
async function replaceSession(session: ActiveSession | null): Promise<void> {
  useAccountStore.setState(({ token, retiredTokens }) => ({
    profile: session?.profile ?? null,
    token: session?.token ?? null,
    retiredTokens: token ? [...retiredTokens, token] : retiredTokens,
  }));
  // Each write is attempted: either the profile or the credentials alone end the previous session.
  const results = await Promise.allSettled([
    session ? storedProfile.write(session.profile) : storedProfile.remove(),
    writeCredentials(useAccountStore.getState()),
    updateRecords((records) =>
      records.filter((record) => record.userId === session?.profile.id || isUnsent(record)),
    ),
  ]);
  if (results.some(({ status }) => status === "rejected")) showStorageFailure();
  void synchronizeAccount();
  void synchronizeRegistrations();
}

export async function requestSignInCode(email: string): Promise<void> {
  await createSignInCode({ body: { email }, ...EXPECT_NO_CONTENT });
}

export async function signIn(email: string, code: string): Promise<void> {
  const { data: session } = await createSession({ body: { email, code } });
  await replaceSession(session);
}

/** Works offline. Unsent registrations stay hidden on the phone until their account returns. */
export function signOut(): Promise<void> {
  return replaceSession(null);
}

export async function changeDisplayName(displayName: string): Promise<void> {
  await sendDisplayName(requireSession(), displayName);
}

/** Rejects, and changes nothing on the phone, unless the server confirms the deletion. */
export async function deleteCurrentAccount(): Promise<void> {
  const session = requireSession();
  await callWithSession(session, (options) => deleteAccount({ ...options, ...EXPECT_NO_CONTENT }));
  const deletedId = session.profile.id;
  // Another account may have signed in during the request.
  if (useAccountStore.getState().profile?.id === deletedId) await replaceSession(null);
  await updateRecords((records) => records.filter(({ userId }) => userId !== deletedId)).catch(
    showStorageFailure,
  );
}
