import type { PreserveBundle } from "@sassafras/shared/api";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { UpcomingEvents } from "../components/events/UpcomingEvents";
import { NoticeBanners } from "../components/notices/NoticeBanners";
import { PackButton } from "../components/packs/PackButton";
import { DETAIL_HEADER_HEIGHT, DetailHeader } from "../components/preserveDetail/DetailHeader";
import { PhotoCarousel } from "../components/preserveDetail/PhotoCarousel";
import { PreserveHeadline } from "../components/preserveDetail/PreserveHeadline";
import { PreserveOverview } from "../components/preserveDetail/PreserveOverview";
import { TrailSection } from "../components/preserveDetail/TrailSection";
import { VisitingSection } from "../components/preserveDetail/VisitingSection";
import { SpeciesSections } from "../components/species/SpeciesSections";
import { ActionBar, Button, Row } from "../components/ui";
import { WeatherStrip } from "../components/weather/WeatherStrip";
import { useIsTextLarge } from "../hooks/useIsTextLarge";
import { useRefreshControl } from "../hooks/useRefreshControl";
import { synchronizeFeed } from "../services/feed/feedSynchronization";
import { createThemedStyles, radii, spacing } from "../theme";

const PHOTO_HEIGHT_FRACTION = 0.37;

export function PreserveScreen({ bundle }: { bundle: PreserveBundle }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(synchronizeFeed);
  const photoHeight = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_FRACTION);
  const [isPastPhoto, setIsPastPhoto] = useState(false);
  const isTextLarge = useIsTextLarge();
  const { preserve } = bundle;
  const preserveId = preserve.id;
  const photoEndOffset = photoHeight - radii.sheet - insets.top - DETAIL_HEADER_HEIGHT;
  const mainButtonStyle = isTextLarge ? styles.fullWidth : styles.mainButton;

  return (
    <View style={styles.screen}>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={(event) => setIsPastPhoto(event.nativeEvent.contentOffset.y > photoEndOffset)}
      >
        <PhotoCarousel preserve={preserve} height={photoHeight} />
        <View style={styles.content}>
          <PreserveHeadline bundle={bundle} />
          <Row shouldWrap style={styles.buttons}>
            <PackButton
              preserveId={preserveId}
              style={[styles.packButton, isTextLarge && styles.fullWidth]}
            />
            <Button
              label="Log visit"
              icon="create-outline"
              variant="tonal"
              isCompact
              onPress={() => router.navigate({ pathname: "/visits/new", params: { preserveId } })}
              style={styles.visitButton}
            />
          </Row>
          <NoticeBanners preserveId={preserveId} />
          <WeatherStrip preserveId={preserveId} />
          <PreserveOverview preserve={preserve} />
          <TrailSection bundle={bundle} />
          <UpcomingEvents preserveId={preserveId} />
          <SpeciesSections species={bundle.species} />
          <VisitingSection preserve={preserve} />
        </View>
      </ScrollView>
      <DetailHeader preserve={preserve} isOpaque={isPastPhoto} />
      <ActionBar>
        <Row shouldWrap={isTextLarge} style={styles.buttons}>
          <Button
            label="Directions"
            icon="navigate-outline"
            variant="outlined"
            onPress={() => router.navigate(`/preserves/${preserveId}/directions`)}
            style={mainButtonStyle}
          />
          <Button
            label="Trail map"
            icon="map-outline"
            onPress={() => router.navigate(`/preserves/${preserveId}/trail-map`)}
            style={mainButtonStyle}
          />
        </Row>
      </ActionBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  buttons: { alignItems: "stretch" },
  packButton: { flexGrow: 3, flexBasis: 176 },
  visitButton: { flexGrow: 1 },
  mainButton: { flex: 1 },
  fullWidth: { flexBasis: "100%" },
}));
