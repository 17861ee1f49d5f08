import { MAX_FIX_AGE_MS } from "@sassafras/shared/trails/fixFilter";
import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 1000;

/** The age in milliseconds of a fix received at receivedAt, or undefined until it is stale. */
export function useStaleFixAge(receivedAt: number | undefined): number | undefined {
  const [checkedAt, setCheckedAt] = useState(() => Date.now());

  useEffect(() => {
    if (receivedAt === undefined) return;
    const delayMs = Math.max(receivedAt + MAX_FIX_AGE_MS - Date.now(), UPDATE_INTERVAL_MS);
    const timer = setTimeout(() => setCheckedAt(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [receivedAt, checkedAt]);

  const ageMs = checkedAt - (receivedAt ?? checkedAt);
  return ageMs >= MAX_FIX_AGE_MS ? ageMs : undefined;
}
