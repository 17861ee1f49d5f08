import { router } from "expo-router";
import type { ReactElement } from "react";

import { useIsSessionExpired } from "../../stores/accountStore";
import { Banner } from "../ui";

/** Prompts sign-in after the server has rejected the token. Otherwise renders nothing. */
export function SessionBanner(): ReactElement | null {
  if (!useIsSessionExpired()) return null;
  return (
    <Banner
      isAlert
      tone="warning"
      icon="lock-closed"
      title="Your session has ended."
      message="Sign in again to send and update your sign-ups."
      action={{ label: "Sign in", onPress: () => router.navigate("/sign-in") }}
    />
  );
}
