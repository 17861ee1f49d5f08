import {
  deleteSession,
  getAccount,
  toApiError,
  updateAccount,
  type UserProfile,
} from "@sassafras/shared/api";

import type { Unsubscribe } from "../../adapters/types";
import {
  getActiveSession,
  isCurrentSession,
  useAccountStore,
  type ActiveSession,
} from "../../stores/accountStore";
import { isOnline } from "../../stores/networkStore";
import { showStorageFailure } from "../prompts";
import { createRetryLoop } from "../retryLoop";
import { readStoredAccount, storedProfile, writeCredentials } from "./accountStorage";

/** Options for a call whose success has no body to validate: a captive portal answers 200. */
export const EXPECT_NO_CONTENT = { validateStatus: (status: number): boolean => status === 204 };

function isUnauthorized(error: unknown): boolean {
  const apiError = toApiError(error);
  return apiError.kind === "server" && apiError.code === "unauthorized";
}

/** Passes the token of session to call. A 401 marks that session as expired, and is rethrown. */
export async function callWithSession<Result>(
  session: ActiveSession,
  call: (options: { auth: string }) => Promise<Result>,
): Promise<Result> {
  try {
    return await call({ auth: session.token });
  } catch (error) {
    if (isUnauthorized(error) && isCurrentSession(session)) {
      useAccountStore.setState({ token: null });
      await writeCredentials(useAccountStore.getState()).catch(showStorageFailure);
    }
    throw error;
  }
}

async function saveProfile(session: ActiveSession, profile: UserProfile): Promise<void> {
  if (!isCurrentSession(session)) return;
  useAccountStore.setState({ profile });
  await storedProfile.write(profile);
}

export async function sendDisplayName(session: ActiveSession, displayName: string): Promise<void> {
  const { data: profile } = await callWithSession(session, (options) =>
    updateAccount({ ...options, body: { displayName } }),
  );
  await saveProfile(session, profile);
}

async function refreshProfile(): Promise<void> {
  const session = getActiveSession();
  if (!session) return;
  const { data: profile } = await callWithSession(session, getAccount);
  // A name that was saved during the request is newer than the reply.
  if (useAccountStore.getState().profile === session.profile) await saveProfile(session, profile);
}

async function revokeRetiredTokens(): Promise<void> {
  for (const token of useAccountStore.getState().retiredTokens) {
    try {
      await deleteSession({ auth: token, ...EXPECT_NO_CONTENT });
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    useAccountStore.setState(({ retiredTokens }) => ({
      retiredTokens: retiredTokens.filter((other) => other !== token),
    }));
    await writeCredentials(useAccountStore.getState());
  }
}

async function synchronizeOnce(): Promise<void> {
  if (!isOnline()) return;
  await revokeRetiredTokens();
  await refreshProfile();
}

const accountLoop = createRetryLoop(synchronizeOnce);

/** Revokes the tokens of ended sessions and refreshes the profile. Never rejects. */
export function synchronizeAccount(): Promise<void> {
  return accountLoop.run();
}

export async function loadAccount(): Promise<void> {
  useAccountStore.setState(await readStoredAccount());
}

export function startAccountSynchronization(): Unsubscribe {
  return accountLoop.start();
}
