import type { Notice } from "@sassafras/shared/api";
import type { LatLng } from "@sassafras/shared/geo/distance";
import { type Daylight, getTurnBackWarning } from "@sassafras/shared/trails/daylight";
import { findNearestOpenTrail } from "@sassafras/shared/trails/nearestTrail";
import { toPosition } from "@sassafras/shared/trails/position";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";
import type { ReactElement } from "react";

import { formatNearestTrail, formatTurnBackWarning } from "../../domain/guidanceText";
import { formatNoticeTitle } from "../../domain/noticeText";
import { useLastCheckedLabel } from "../../hooks/useLastCheckedLabel";
import type { WalkBack } from "../../hooks/useWalkBack";
import { useWalkStore } from "../../stores/walkStore";
import { MapBanner } from "./MapBanner";

interface OffTrailBannerProps {
  model: TrailModel;
  closedTrailIds: readonly string[];
  position: LatLng;
}

export function OffTrailBanner({
  model,
  closedTrailIds,
  position,
}: OffTrailBannerProps): ReactElement {
  const nearest = findNearestOpenTrail(model.network, toPosition(position), closedTrailIds);
  return (
    <MapBanner
      tone="danger"
      icon="trail-sign"
      title="You are off the trail."
      message={nearest && formatNearestTrail(nearest, model.bundle.trails)}
    />
  );
}

interface TurnBackBannerProps {
  daylight: Daylight;
  now: Date;
  walkBack: WalkBack;
}

export function TurnBackBanner({
  daylight,
  now,
  walkBack,
}: TurnBackBannerProps): ReactElement | null {
  const warning = getTurnBackWarning(daylight, walkBack.seconds, now);
  if (!warning) return null;
  return (
    <MapBanner
      tone={warning.isLate ? "danger" : "warning"}
      icon="time"
      {...formatTurnBackWarning(warning, walkBack.lot.name, walkBack.seconds)}
    />
  );
}

export function PreserveClosureBanner({
  closure,
  now,
}: {
  closure: Notice;
  now: Date;
}): ReactElement {
  return (
    <MapBanner
      tone="danger"
      title={formatNoticeTitle(closure, [], now)}
      message={closure.reason}
      footnote={useLastCheckedLabel()}
    />
  );
}

export function TrackSaveBanner(): ReactElement | null {
  const hasSaveError = useWalkStore(
    (state) => state.hasSaveError && state.activeWalk !== undefined,
  );
  if (!hasSaveError) return null;
  return (
    <MapBanner
      tone="warning"
      title="Your track is not being saved."
      message="Free up some storage, and it will catch up."
    />
  );
}
