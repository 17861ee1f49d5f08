import type { PhotoRef, Visit } from "@sassafras/shared/visits/visit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sharePhoto } from "../../services/photoSharing";
import { createThemedStyles, fixedColors, radii, spacing } from "../../theme";
import { Text, Touchable } from "../ui";
import { PhotoCornerButton } from "./PhotoCornerButton";
import { VisitPhoto } from "./VisitPhoto";

interface PhotoTileProps {
  visit: Visit;
  photo: PhotoRef;
  height: number;
  /** How many later photos have no tile of their own. */
  overflowCount?: number;
}

/** A saved photo in a row of tiles. It opens the viewer and has a Share button. */
export function PhotoTile({
  visit,
  photo,
  height,
  overflowCount = 0,
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const index = visit.photos.indexOf(photo);
  const position = `${index + 1} of ${visit.photos.length}`;
  return (
    <View style={[styles.tile, { height }]}>
      <Touchable
        aria-label={`View photo ${position}`}
        onPress={() => router.navigate(`/visits/${visit.id}/photos?index=${index}`)}
        style={StyleSheet.absoluteFill}
      >
        <VisitPhoto photo={photo} size="thumbnail" />
        {overflowCount > 0 && (
          <View style={styles.overflow}>
            <Text variant="pill" style={styles.overflowText}>{`+${overflowCount}`}</Text>
          </View>
        )}
      </Touchable>
      <PhotoCornerButton
        icon="share-outline"
        corner="bottom"
        accessibilityLabel={`Share photo ${position}`}
        onPress={() => sharePhoto(visit, photo)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    borderRadius: radii.photo,
    overflow: "hidden",
    backgroundColor: colors.surfaceMuted,
  },
  overflow: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: fixedColors.photoScrim,
  },
  overflowText: { color: fixedColors.white },
}));
