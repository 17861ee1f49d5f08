import type { Preserve } from "@sassafras/shared/api";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { fixedColors, radii, spacing } from "../../theme";
import { PreservePhoto, Row, Text } from "../ui";

interface PhotoCarouselProps {
  preserve: Preserve;
  height: number;
}

export function PhotoCarousel({ preserve, height }: PhotoCarouselProps): ReactElement {
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const { id, photos } = preserve;
  const credit = photos[pageIndex]?.credit;

  if (photos.length === 0) return <PreservePhoto preserveId={id} size="full" style={{ height }} />;
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        role="group"
        aria-label={`Photos of ${preserve.name}`}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photos.map((_, index) => (
          <PreservePhoto
            key={index}
            preserveId={id}
            photoIndex={index}
            size="full"
            style={{ width, height }}
          />
        ))}
      </ScrollView>
      <Row style={styles.footer}>
        <Row aria-hidden gap="xs" style={photos.length > 1 && styles.badge}>
          {photos.length > 1 &&
            photos.map((_, index) => (
              <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
            ))}
        </Row>
        {credit ? (
          <View style={[styles.badge, styles.credit]}>
            <Text variant="fine" numberOfLines={2} style={styles.creditText}>
              {credit}
            </Text>
          </View>
        ) : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: radii.sheet + spacing.sm,
    justifyContent: "space-between",
    pointerEvents: "none",
  },
  badge: {
    minHeight: 18,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.photo,
    backgroundColor: fixedColors.photoScrim,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: fixedColors.white,
    opacity: 0.55,
  },
  currentDot: { width: 16, opacity: 1 },
  credit: { flexShrink: 1 },
  creditText: { color: fixedColors.white },
});
