import { useEffect, useState } from "react";

import { getAdapters } from "../adapters/registry";
import { useLocationStore } from "../stores/locationStore";
import { useIsScreenActive } from "./useIsScreenActive";

/**
 * The compass heading in whole degrees from north, or null while it is unknown or unreliable.
 * It changes several times a second, so call it in the smallest component that draws it.
 */
export function useHeading(): number | null {
  const isScreenActive = useIsScreenActive();
  const isLocated = useLocationStore((state) => state.status === "located");
  const [degrees, setDegrees] = useState<number | null>(null);

  useEffect(() => {
    if (!isScreenActive || !isLocated) return;
    const stopPromise = getAdapters()
      .location.watchHeading((heading) =>
        setDegrees(heading.isReliable ? Math.round(heading.degrees) % 360 : null),
      )
      // A phone without a compass shows no heading.
      .catch(() => undefined);
    return () => {
      setDegrees(null);
      void stopPromise.then((stopWatch) => stopWatch?.());
    };
  }, [isScreenActive, isLocated]);

  return degrees;
}
