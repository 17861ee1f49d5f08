import type { PointOfInterest } from "@sassafras/shared/api";
import type { LatLng } from "@sassafras/shared/geo/distance";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";
import type { ReactElement } from "react";

import { findTrail } from "../../domain/guidanceText";
import { PoiPanel } from "./PoiPanel";
import type { Selection } from "./selection";
import { TrailPanel } from "./TrailPanel";

interface SelectionPanelProps {
  model: TrailModel;
  selection: Selection;
  targetLot: PointOfInterest | undefined;
  userPosition: LatLng | undefined;
  onSelect: (selection: Selection | undefined) => void;
  onChooseLot: (lot: PointOfInterest) => void;
}

export function SelectionPanel(props: SelectionPanelProps): ReactElement | undefined {
  const { model, selection, userPosition, onSelect } = props;
  const { trails, pois } = model.bundle;
  const panelProps = { network: model.network, userPosition, onClose: () => onSelect(undefined) };

  if (selection.kind === "poi") {
    const poi = pois.find(({ id }) => id === selection.id);
    const isTargetLot = selection.id === props.targetLot?.id;
    return (
      poi && (
        <PoiPanel
          {...panelProps}
          poi={poi}
          isTargetLot={isTargetLot}
          onChooseLot={props.onChooseLot}
        />
      )
    );
  }
  const trail = findTrail(trails, selection.id);
  return (
    trail && (
      <TrailPanel
        {...panelProps}
        trail={trail}
        offeredTrails={selection.offeredIds.flatMap((id) => findTrail(trails, id) ?? [])}
        onChoose={({ id }) => onSelect({ ...selection, id })}
      />
    )
  );
}
