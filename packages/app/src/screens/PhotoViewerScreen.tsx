import type { Visit } from "@sassafras/shared/visits/visit";
import { type ReactElement, useRef, useState } from "react";
import { FlatList, type LayoutRectangle, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName, OverlayStatusBar, Row, Text, Touchable } from "../components/ui";
import { VisitNotFound } from "../components/visits/VisitNotFound";
import { VisitPhoto } from "../components/visits/VisitPhoto";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { goBack } from "../services/navigation";
import { sharePhoto } from "../services/photoSharing";
import { useVisit } from "../stores/visitStore";
import { DISABLED_OPACITY, fixedColors, sizes, spacing } from "../theme";

const MAX_ZOOM_SCALE = 4;

export function PhotoViewerScreen({
  visitId,
  initialIndex,
}: {
  visitId: string;
  initialIndex: number;
}): ReactElement {
  const visit = useVisit(visitId);
  if (!visit || visit.photos.length === 0) return <VisitNotFound />;
  return <PhotoViewer visit={visit} initialIndex={visit.photos[initialIndex] ? initialIndex : 0} />;
}

function PhotoViewer({
  visit,
  initialIndex,
}: {
  visit: Visit;
  initialIndex: number;
}): ReactElement {
  const { photos, preserveName } = visit;
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList>(null);
  const [index, setIndex] = useState(initialIndex);
  const [page, setPage] = useState<LayoutRectangle>();
  const photo = photos[index];
  const positionLabel = `${index + 1} of ${photos.length}`;
  useAnnouncement(positionLabel);
  const scrollToPhoto = (target: number): void => listRef.current?.scrollToIndex({ index: target });

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <OverlayStatusBar style="light" />
      <Row style={styles.bar}>
        <ViewerButton icon="close" label="Close" onPress={goBack} />
        <Text role="heading" variant="rowTitle" numberOfLines={1} isCentered style={styles.label}>
          {preserveName}
        </Text>
        <ViewerButton
          icon="share-outline"
          label="Share photo"
          onPress={() => photo && sharePhoto(visit, photo)}
        />
      </Row>
      <View style={styles.pages} onLayout={(event) => setPage(event.nativeEvent.layout)}>
        {page && page.width > 0 && (
          <FlatList
            ref={listRef}
            data={photos}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            initialScrollIndex={initialIndex}
            initialNumToRender={1}
            windowSize={3}
            keyExtractor={(item) => item.localUri}
            getItemLayout={(_, itemIndex) => ({
              index: itemIndex,
              length: page.width,
              offset: page.width * itemIndex,
            })}
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) => {
              const nearestIndex = Math.round(nativeEvent.contentOffset.x / page.width);
              if (photos[nearestIndex]) setIndex(nearestIndex);
            }}
            renderItem={({ item, index: itemIndex }) => (
              <ScrollView
                maximumZoomScale={MAX_ZOOM_SCALE}
                showsVerticalScrollIndicator={false}
                showsHorizontalScrollIndicator={false}
                style={{ width: page.width }}
                contentContainerStyle={{ height: page.height }}
              >
                <VisitPhoto
                  photo={item}
                  size="full"
                  accessibilityLabel={`Photo ${itemIndex + 1} at ${preserveName}`}
                />
              </ScrollView>
            )}
          />
        )}
      </View>
      <Row style={styles.bar}>
        <ViewerButton
          icon="chevron-back"
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => scrollToPhoto(index - 1)}
        />
        <Text variant="note" isCentered style={styles.label}>
          {positionLabel}
        </Text>
        <ViewerButton
          icon="chevron-forward"
          label="Next photo"
          isDisabled={index === photos.length - 1}
          onPress={() => scrollToPhoto(index + 1)}
        />
      </Row>
    </View>
  );
}

interface ViewerButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** White in both themes, because the viewer is black in both. */
function ViewerButton({
  icon,
  label,
  isDisabled = false,
  onPress,
}: ViewerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} tint={fixedColors.white} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  bar: { padding: spacing.sm },
  label: { flex: 1, color: fixedColors.white },
  pages: { flex: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: DISABLED_OPACITY },
});
