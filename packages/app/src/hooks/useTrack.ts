import type { TrackPoint } from "@sassafras/shared/trails/track";
import { useEffect, useState } from "react";

import { readTrack } from "../services/trackFiles";

export type TrackState =
  { status: "loading" | "missing" } | { status: "loaded"; points: TrackPoint[] };

export function useTrack(walkId: string): TrackState {
  const [result, setResult] = useState<{ walkId: string; track: TrackState }>();

  useEffect(() => {
    readTrack(walkId).then(
      (points) => setResult({ walkId, track: { status: "loaded", points } }),
      () => setResult({ walkId, track: { status: "missing" } }),
    );
  }, [walkId]);

  return result?.walkId === walkId ? result.track : { status: "loading" };
}
