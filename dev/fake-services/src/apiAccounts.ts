import type { Session, SessionRequest, UserProfile } from "@sassafras/shared/api";
import { randomInt, randomUUID } from "node:crypto";

import { ReplyError } from "./apiError";

/** The fake API's users, sign-in codes and sessions, in memory. */
export class FakeAccounts {
  readonly profilesByEmail = new Map<string, UserProfile>();
  readonly profilesByToken = new Map<string, UserProfile>();
  private readonly codesByEmail = new Map<string, string[]>();

  createCode(email: string): string {
    const address = email.trim().toLowerCase();
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    this.codesByEmail.set(address, [...this.getCodes(address), code]);
    return code;
  }

  /** The live codes of address, oldest first. */
  getCodes(address: string): string[] {
    return this.codesByEmail.get(address) ?? [];
  }

  createSession({ email, code }: SessionRequest): Session {
    const address = email.trim().toLowerCase();
    if (!this.getCodes(address).includes(code)) {
      throw new ReplyError(400, "invalid_code", "That code is wrong or has expired.");
    }
    this.codesByEmail.delete(address);
    const newProfile = { id: randomUUID(), displayName: "", email: address };
    const session = {
      token: randomUUID(),
      profile: this.profilesByEmail.get(address) ?? newProfile,
    };
    this.profilesByEmail.set(address, session.profile);
    this.profilesByToken.set(session.token, session.profile);
    return session;
  }

  authenticate(token: string): UserProfile {
    const profile = this.profilesByToken.get(token);
    if (!profile || this.profilesByEmail.get(profile.email) !== profile) {
      throw new ReplyError(401, "unauthorized", "Sign in to continue.");
    }
    return profile;
  }

  deleteSession(token: string): void {
    this.authenticate(token);
    this.profilesByToken.delete(token);
  }
}
