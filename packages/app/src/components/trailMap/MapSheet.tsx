import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { type GestureResponderEvent, Pressable, StyleSheet, View } from "react-native";

import { createThemedStyles, radii, shadows, sizes, spacing } from "../../theme";

const HANDLE_HEIGHT = 20;
const MAX_TAP_TRAVEL = 10;
/** Shows the panel's title row. */
const MINIMIZED_HEIGHT = HANDLE_HEIGHT + 44;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;

const SummaryHeightContext = createContext<((height: number) => void) | undefined>(undefined);
const SheetStateContext = createContext({
  isExpanded: false,
  toggleExpanded: (): void => undefined,
});

/** The top of a panel, which the sheet shows at rest. The rest appears when it is pulled up. */
export function SheetSummary({ children }: { children: ReactNode }): ReactElement {
  const reportHeight = use(SummaryHeightContext);
  return (
    <View
      style={styles.summary}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

/** The handle is also a button, for those who cannot drag. */
function SheetHandle(): ReactElement {
  const themedStyles = useThemedStyles();
  const { isExpanded, toggleExpanded } = use(SheetStateContext);
  const pressStartY = useRef<number>(undefined);

  // The handle follows a drag, so the pointer is still on it when the drag ends.
  function toggleUnlessDragged({ nativeEvent }: GestureResponderEvent): void {
    const travel = Math.abs(nativeEvent.pageY - (pressStartY.current ?? nativeEvent.pageY));
    pressStartY.current = undefined;
    if (travel > MAX_TAP_TRAVEL) return;
    toggleExpanded();
  }

  return (
    <Pressable
      role="button"
      aria-label={isExpanded ? "Show less" : "Show more"}
      onPressIn={({ nativeEvent }) => (pressStartY.current = nativeEvent.pageY)}
      onPress={toggleUnlessDragged}
      style={styles.handle}
    >
      <View style={themedStyles.indicator} />
    </Pressable>
  );
}

interface MapSheetProps {
  /** One panel, which starts with a SheetSummary. */
  children: ReactNode;
  /** A change returns the sheet to rest, with its content scrolled to the top. */
  panelKey: string;
  /**
   * The height at the foot that the action bar or the home indicator covers. It is padding rather
   * than BottomSheet's bottomInset, whose change races with new snap points and strands the sheet.
   */
  safeBottom: number;
  maxRestingHeight: number;
  maxHeight: number;
  onRestingHeightChange: (height: number) => void;
}

/** The sheet over the trail map: minimized, at rest or expanded. */
export function MapSheet(props: MapSheetProps): ReactElement {
  const { panelKey, safeBottom, maxRestingHeight, maxHeight, onRestingHeightChange } = props;
  const themedStyles = useThemedStyles();
  const [summaryHeight, setSummaryHeight] = useState(maxRestingHeight);
  const [contentHeight, setContentHeight] = useState(maxHeight);
  const [snap, setSnap] = useState({ panelKey, index: RESTING_INDEX });
  if (snap.panelKey !== panelKey) setSnap({ panelKey, index: RESTING_INDEX });
  const isExpanded = snap.index === EXPANDED_INDEX;
  // BottomSheet snaps to its index again whenever onChange changes identity, even during a drag.
  const setIndex = useCallback((index: number) => setSnap((last) => ({ ...last, index })), []);

  const minimizedHeight = MINIMIZED_HEIGHT + safeBottom;
  // Snap points must increase strictly.
  const restingHeight = Math.max(
    minimizedHeight + 1,
    Math.min(HANDLE_HEIGHT + summaryHeight + safeBottom, maxRestingHeight),
  );
  const expandedHeight = Math.max(
    restingHeight + 1,
    Math.min(HANDLE_HEIGHT + contentHeight, maxHeight),
  );
  const snapPoints = useMemo(
    () => [minimizedHeight, restingHeight, expandedHeight],
    [minimizedHeight, restingHeight, expandedHeight],
  );
  const sheetState = useMemo(
    () => ({
      isExpanded,
      toggleExpanded: () => setIndex(isExpanded ? RESTING_INDEX : EXPANDED_INDEX),
    }),
    [isExpanded, setIndex],
  );

  useEffect(() => onRestingHeightChange(restingHeight), [onRestingHeightChange, restingHeight]);

  return (
    <SheetStateContext value={sheetState}>
      <BottomSheet
        index={snap.index}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        // The default groups the whole sheet into one element for screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onChange={setIndex}
      >
        <BottomSheetScrollView key={panelKey}>
          <View
            style={[themedStyles.content, { paddingBottom: safeBottom + spacing.md }]}
            onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
          >
            <SummaryHeightContext value={setSummaryHeight}>{props.children}</SummaryHeightContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetStateContext>
  );
}

function SheetBackground(): ReactElement {
  return <View style={useThemedStyles().background} />;
}

const styles = StyleSheet.create({
  // A full touch target that adds only HANDLE_HEIGHT to the sheet.
  handle: {
    alignSelf: "center",
    width: "50%",
    height: sizes.touchTarget,
    marginVertical: (HANDLE_HEIGHT - sizes.touchTarget) / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  summary: { paddingBottom: spacing.xs },
});

const useThemedStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  background: {
    position: "absolute",
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  indicator: {
    width: 36,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
}));
