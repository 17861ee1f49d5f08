import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";

interface LeaveGuardOptions {
  shouldAsk: boolean;
  /** Resolves to true when the screen may close. */
  askToLeave: () => Promise<boolean>;
  /** Called when navigation closes the screen, asked or not, but not when the system stops the app. */
  onLeave: () => void;
}

/** Covers the back button, the iOS swipe and the Android back gesture. */
export function useLeaveGuard({ shouldAsk, askToLeave, onLeave }: LeaveGuardOptions): void {
  const navigation = useNavigation();

  usePreventRemove(shouldAsk, async ({ data }) => {
    if (!(await askToLeave())) return;
    onLeave();
    navigation.dispatch(data.action);
  });

  const handleRemove = useEffectEvent(() => {
    if (!shouldAsk) onLeave();
  });
  useEffect(() => navigation.addListener("beforeRemove", () => handleRemove()), [navigation]);
}
