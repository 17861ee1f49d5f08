import type { FeedIndex, PreserveBundle } from "@sassafras/shared/api";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";

import { getApiBaseUrl } from "../addresses";
import { CheckboxField, ChoiceField, Section, SelectField } from "./fields";
import { getWalkStep } from "./trailWalk";
import type { Phone } from "./usePhone";
import { usePolledJson } from "./usePolledJson";

const FEED_POLL_INTERVAL_MS = 30_000;
const STEP_INTERVAL_MS = 1000;
const METERS_PER_STEP = { walk: 1.4, run: 4, fast: 10 };
const OFF_TRAIL_METERS = 80;
const SIDE_STEP_METERS = 5;

interface WalkSectionProps {
  phone: Phone;
  onOpenPath: (path: string) => void;
}

export function WalkSection({ phone, onOpenPath }: WalkSectionProps): ReactElement {
  const [selection, setSelection] = useState({ preserveId: "", trailId: "" });
  const [speed, setSpeed] = useState<keyof typeof METERS_PER_STEP>("run");
  const [isWalking, setIsWalking] = useState(false);
  const [isOffTrail, setIsOffTrail] = useState(false);
  const progressRef = useRef({ distanceMeters: 0, offsetMeters: 0 });

  const feedUrl = `${getApiBaseUrl()}/feed`;
  const index = usePolledJson<FeedIndex>(`${feedUrl}/index.json`, FEED_POLL_INTERVAL_MS);
  const preserveId = selection.preserveId || index?.preserves[0]?.id;
  const bundleUrl = preserveId ? `${feedUrl}/preserves/${preserveId}.json` : null;
  const bundle = usePolledJson<PreserveBundle>(bundleUrl, FEED_POLL_INTERVAL_MS);
  const trail = bundle?.trails.find(({ id }) => id === selection.trailId) ?? bundle?.trails[0];

  function takeStep(): void {
    if (!trail) return;
    const { distanceMeters, offsetMeters } = progressRef.current;
    const { position, headingDegrees } = getWalkStep(trail, distanceMeters, offsetMeters);
    phone.controls.setState({ position, heading: { degrees: headingDegrees, isReliable: true } });
    progressRef.current = isOffTrail
      ? {
          distanceMeters,
          offsetMeters: Math.min(OFF_TRAIL_METERS, offsetMeters + SIDE_STEP_METERS),
        }
      : {
          distanceMeters: distanceMeters + (offsetMeters > 0 ? 0 : METERS_PER_STEP[speed]),
          offsetMeters: Math.max(0, offsetMeters - SIDE_STEP_METERS),
        };
  }

  const handleStepTimer = useEffectEvent(takeStep);
  useEffect(() => {
    if (!isWalking) return;
    const timer = setInterval(handleStepTimer, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWalking]);

  function selectTrail(nextSelection: typeof selection): void {
    setSelection(nextSelection);
    setIsWalking(false);
    progressRef.current = { distanceMeters: 0, offsetMeters: 0 };
  }

  function startWalk(): void {
    takeStep();
    setIsWalking(true);
    onOpenPath(`/preserves/${preserveId}/trail-map`);
  }

  function moveToParking({ preserve }: PreserveBundle): void {
    setIsWalking(false);
    phone.controls.moveTo({ lat: preserve.parkingLat, lng: preserve.parkingLng });
  }

  return (
    <Section title="Walk a trail">
      <SelectField
        label="Preserve"
        value={preserveId ?? ""}
        options={index?.preserves ?? []}
        onChange={(id) => selectTrail({ preserveId: id, trailId: "" })}
      />
      <SelectField
        label="Trail"
        value={trail?.id ?? ""}
        options={bundle?.trails ?? []}
        onChange={(trailId) => selectTrail({ ...selection, trailId })}
      />
      <ChoiceField
        label="Pace"
        value={speed}
        options={{ walk: "Walk", run: "Run", fast: "Fast" }}
        onChange={setSpeed}
      />
      <div className="actions">
        <button
          className="primary"
          disabled={!trail}
          onClick={isWalking ? () => setIsWalking(false) : startWalk}
        >
          {isWalking ? "Pause" : "Walk this trail"}
        </button>
        <button disabled={!bundle} onClick={() => bundle && moveToParking(bundle)}>
          Go to parking
        </button>
        <CheckboxField label="Stray" value={isOffTrail} onChange={setIsOffTrail} />
      </div>
    </Section>
  );
}
