import type { UserProfile } from "@sassafras/shared/api";
import { create } from "zustand";

export interface AccountState {
  /** Null for a guest. */
  profile: UserProfile | null;
  /** Null beside a profile when the session has expired. */
  token: string | null;
  /** Tokens of ended sessions that the server has not revoked yet. */
  retiredTokens: string[];
}

export interface ActiveSession {
  profile: UserProfile;
  token: string;
}

export const useAccountStore = create<AccountState>(() => ({
  profile: null,
  token: null,
  retiredTokens: [],
}));

export function getActiveSession(): ActiveSession | null {
  const { profile, token } = useAccountStore.getState();
  return profile && token ? { profile, token } : null;
}

export function isCurrentSession(session: ActiveSession): boolean {
  return useAccountStore.getState().token === session.token;
}

export function useProfile(): UserProfile | null {
  return useAccountStore((state) => state.profile);
}

export function useIsSessionExpired(): boolean {
  return useAccountStore((state) => state.profile !== null && state.token === null);
}
