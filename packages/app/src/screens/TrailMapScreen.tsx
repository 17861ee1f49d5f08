import type { PointOfInterest, PreserveBundle, Trail } from "@sassafras/shared/api";
import { getTrailModel } from "@sassafras/shared/trails/trailModel";
import { type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";

import { GuidancePanel } from "../components/trailMap/GuidancePanel";
import { MapActionBar } from "../components/trailMap/MapActionBar";
import { MapControls } from "../components/trailMap/MapControls";
import { MapHeader } from "../components/trailMap/MapHeader";
import { MapSheet } from "../components/trailMap/MapSheet";
import { OverviewPanel } from "../components/trailMap/OverviewPanel";
import { isSelectionValid, type Selection, selectTrails } from "../components/trailMap/selection";
import { SelectionPanel } from "../components/trailMap/SelectionPanel";
import { TrailMapCanvas } from "../components/trailMap/TrailMapCanvas";
import { WhereAmISheet } from "../components/trailMap/WhereAmISheet";
import { OverlayStatusBar } from "../components/ui";
import { getOverviewBounds, getTrailBounds } from "../domain/trailBounds";
import { useAndroidBack } from "../hooks/useAndroidBack";
import { useClosures } from "../hooks/useClosures";
import { useKeepScreenOn } from "../hooks/useKeepScreenOn";
import { useTrailMapCamera } from "../hooks/useTrailMapCamera";
import { useTrailMapLayout } from "../hooks/useTrailMapLayout";
import { useTrailPosition } from "../hooks/useTrailPosition";
import { useTargetLot, useWalkBack } from "../hooks/useWalkBack";
import { chooseParking } from "../services/parking";
import { requestFinishWalk, requestStartWalk } from "../services/walkCommands";
import { useIsRecording, useWalkStore } from "../stores/walkStore";
import { createThemedStyles } from "../theme";

interface TrailMapScreenProps {
  bundle: PreserveBundle;
  initialTrailId?: string;
}

export function TrailMapScreen({ bundle, initialTrailId }: TrailMapScreenProps): ReactElement {
  const styles = useStyles();
  const model = getTrailModel(bundle);
  const preserveId = bundle.preserve.id;

  const [initialSelection] = useState(() => selectTrails(initialTrailId ? [initialTrailId] : []));
  const [lastSelection, setSelection] = useState(initialSelection);
  const selection =
    lastSelection && isSelectionValid(lastSelection, bundle) ? lastSelection : undefined;
  const [isGuiding, setIsGuiding] = useState(false);
  const [isWhereAmIVisible, setIsWhereAmIVisible] = useState(false);

  const closures = useClosures(preserveId);
  const { closedTrailIds } = closures;
  const trailPosition = useTrailPosition(model);
  const { position, isNearPreserve } = trailPosition;
  const targetLot = useTargetLot(model);
  const walkBack = useWalkBack(model, targetLot, closedTrailIds, position?.fix);

  const isRecording = useIsRecording(preserveId);
  const shouldKeepScreenOn = useWalkStore((state) => state.shouldKeepScreenOn);
  useKeepScreenOn(isRecording && shouldKeepScreenOn);

  const layout = useTrailMapLayout(!selection && !isGuiding && !isRecording, !selection);
  const [initialBounds] = useState(() => getTrailBounds(model, initialTrailId));
  const { mapRef, target, setTarget } = useTrailMapCamera(
    initialBounds,
    layout.mapPadding,
    position?.fix,
    isNearPreserve ? walkBack : undefined,
  );

  const selectOnMap = useCallback(
    (next: Selection | undefined) => {
      setSelection(next);
      if (next) setTarget({ kind: "free" });
    },
    [setTarget],
  );
  const showTrail = useCallback(
    (trail: Trail) => {
      setSelection(selectTrails([trail.id]));
      setTarget({ kind: "bounds", bounds: getTrailBounds(model, trail.id) });
    },
    [model, setTarget],
  );
  const showPoi = useCallback(
    (poi: PointOfInterest) => {
      setSelection({ kind: "poi", id: poi.id });
      setTarget({ kind: "point", position: poi });
    },
    [setTarget],
  );

  function chooseLot(lot: PointOfInterest): void {
    chooseParking(preserveId, lot);
    if (!isGuiding) return;
    setSelection(undefined);
    setTarget({ kind: "route" });
  }

  function toggleGuidance(): void {
    setIsGuiding(!isGuiding);
    setTarget({ kind: isGuiding ? "free" : "route" });
  }

  // The trail that the screen opened on is not a step to undo.
  useAndroidBack(selection ? selection !== initialSelection : isGuiding, () =>
    selection ? setSelection(undefined) : toggleGuidance(),
  );

  async function startWalk(): Promise<void> {
    if (!(await requestStartWalk(preserveId))) return;
    setIsGuiding(false);
    if (isNearPreserve) setTarget({ kind: "user" });
  }

  function renderPanel(): ReactElement {
    if (selection) {
      return (
        <SelectionPanel
          model={model}
          selection={selection}
          targetLot={targetLot}
          userPosition={position?.fix}
          onSelect={setSelection}
          onChooseLot={chooseLot}
        />
      );
    }
    if (isGuiding && targetLot) {
      return (
        <GuidancePanel model={model} lot={targetLot} walkBack={walkBack} onChooseLot={chooseLot} />
      );
    }
    return (
      <OverviewPanel
        model={model}
        closedTrailIds={closedTrailIds}
        onSelectTrail={showTrail}
        onSelectPoi={showPoi}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <OverlayStatusBar style="dark" />
      <TrailMapCanvas
        mapRef={mapRef}
        model={model}
        initialBounds={initialBounds}
        padding={layout.mapPadding}
        closedTrailIds={closedTrailIds}
        selection={selection}
        position={position}
        targetLotId={targetLot?.id}
        walkBack={isGuiding ? walkBack : undefined}
        onSelect={selectOnMap}
        onPan={() => setTarget({ kind: "free" })}
      />
      <MapControls
        bottom={layout.mapPadding.bottom}
        hasPosition={position !== undefined}
        isFollowing={target.kind === "user"}
        onWhereAmI={() => setIsWhereAmIVisible(true)}
        onShowPreserve={() => setTarget({ kind: "bounds", bounds: getOverviewBounds(model) })}
        onRecenter={() => setTarget({ kind: "user" })}
      />
      <MapHeader
        model={model}
        closures={closures}
        trailPosition={trailPosition}
        walkBack={walkBack}
        onHeightChange={layout.setHeaderHeight}
      />
      <MapSheet {...layout.sheet} panelKey={`${selection?.kind}-${isGuiding}-${isRecording}`}>
        {renderPanel()}
      </MapSheet>
      {!selection && (
        <MapActionBar
          isRecording={isRecording}
          isGuiding={isGuiding}
          onStartWalk={() => void startWalk()}
          onFinishWalk={() => void requestFinishWalk()}
          onToggleGuidance={toggleGuidance}
          onHeightChange={layout.setActionBarHeight}
        />
      )}
      <WhereAmISheet
        model={model}
        position={trailPosition.tracking.position}
        isVisible={isWhereAmIVisible}
        onClose={() => setIsWhereAmIVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
}));
