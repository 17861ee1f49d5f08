import { useEffect, useState } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

/** The time, refreshed on each multiple of intervalMs and on return to the foreground. */
export function useCurrentTime(intervalMs = MINUTE_MS): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const timer = setTimeout(updateTime, intervalMs - (now.getTime() % intervalMs));
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs, now]);

  return now;
}
