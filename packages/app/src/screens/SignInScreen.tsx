import { router, useFocusEffect } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { SignInFlow } from "../components/account/SignInFlow";
import { useAccountStore } from "../stores/accountStore";

export function SignInScreen(): ReactElement {
  const isSignedIn = useAccountStore((state) => state.token !== null);

  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) return;
      if (router.canGoBack()) router.back();
      else router.replace("/account");
    }, [isSignedIn]),
  );

  return <SignInFlow purpose="An account lets you sign up for events." />;
}
