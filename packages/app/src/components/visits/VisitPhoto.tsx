import type { PhotoRef } from "@sassafras/shared/visits/visit";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { getThumbnailPath } from "../../services/visitPhotos";
import { createThemedStyles, spacing } from "../../theme";
import { Icon, Text } from "../ui";

interface VisitPhotoProps {
  photo: PhotoRef;
  /** thumbnail is cropped to fill the parent; full is fitted inside it. */
  size: "thumbnail" | "full";
  /** Omit it inside a control that has its own label. */
  accessibilityLabel?: string;
}

/** Fills its parent with the photo, or with a placeholder when its file is missing. */
export function VisitPhoto({
  photo,
  size,
  accessibilityLabel = "",
}: VisitPhotoProps): ReactElement {
  const styles = useStyles();
  const [failedPaths, setFailedPaths] = useState<string[]>([]);
  const paths = size === "full" ? [photo.localUri] : [getThumbnailPath(photo), photo.localUri];
  const path = paths.find((candidate) => !failedPaths.includes(candidate));

  if (path === undefined) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon name="image-outline" size={28} color="textMuted" />
        <Text variant="caption" color="textMuted" isCentered>
          Photo missing
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={{ uri: getAdapters().fileSystem.getUri(path) }}
      accessible={accessibilityLabel !== ""}
      accessibilityLabel={accessibilityLabel}
      contentFit={size === "full" ? "contain" : "cover"}
      // A disk cache would keep a copy of a photo after the user deletes it.
      cachePolicy="memory"
      onError={() => setFailedPaths([...failedPaths, path])}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
}));
