import { zUserProfile } from "@sassafras/shared/api";
import { z } from "zod";

import { getAdapters } from "../../adapters/registry";
import type { AccountState } from "../../stores/accountStore";
import { defineRecord, parseJson } from "../storage";

const CREDENTIALS_KEY = "sassafras.credentials";
/** Keeps the value under the 2,048 bytes that secure storage accepts on every platform. */
const MAX_RETIRED_TOKEN_COUNT = 4;

const credentialsSchema = z.object({
  version: z.literal(1),
  session: z.object({ userId: z.string(), token: z.string() }).nullable(),
  retiredTokens: z.array(z.string()),
});

type Credentials = z.infer<typeof credentialsSchema>;

export const storedProfile = defineRecord("profile", 1, zUserProfile);

/** Null when the value is missing or cannot be decrypted, as after a reset of Android's keystore. */
async function readCredentials(): Promise<Credentials | null> {
  const text = await getAdapters()
    .secureStorage.getItem(CREDENTIALS_KEY)
    .catch(() => null);
  return text === null ? null : parseJson(text, credentialsSchema);
}

/**
 * A token counts only beside its own profile. iOS keeps secure storage after an uninstall, so a
 * token without one is retired, and the phone's next user is not signed in.
 */
export async function readStoredAccount(): Promise<AccountState> {
  const [profile, credentials] = await Promise.all([storedProfile.read(), readCredentials()]);
  const retiredTokens = credentials?.retiredTokens ?? [];
  const session = credentials?.session;
  if (!session) return { profile, token: null, retiredTokens };
  return session.userId === profile?.id
    ? { profile, token: session.token, retiredTokens }
    : { profile, token: null, retiredTokens: [...retiredTokens, session.token] };
}

export function writeCredentials({ profile, token, retiredTokens }: AccountState): Promise<void> {
  const { secureStorage } = getAdapters();
  const credentials: Credentials = {
    version: 1,
    session: profile && token ? { userId: profile.id, token } : null,
    retiredTokens: retiredTokens.slice(-MAX_RETIRED_TOKEN_COUNT),
  };
  return credentials.session || retiredTokens.length > 0
    ? secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
    : secureStorage.removeItem(CREDENTIALS_KEY);
}
