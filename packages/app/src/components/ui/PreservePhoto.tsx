import { getAbsoluteUrl } from "@sassafras/shared/api";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { getAdapters } from "../../adapters/registry";
import { getPartPath } from "../../services/packs/partFiles";
import { selectBundle, useFeedStore } from "../../stores/feedStore";
import { useIsOnline } from "../../stores/networkStore";
import { selectPackRecord, usePackStore } from "../../stores/packStore";
import { radii, useTheme } from "../../theme";

interface PreservePhotoProps {
  preserveId: string;
  photoIndex?: number;
  /** A thumbnail is decorative and has rounded corners. A full photo carries its alt text. */
  size?: "thumbnail" | "full";
  /** Gives the width and height. */
  style: StyleProp<ViewStyle>;
}

/** A preserve's photo, from its pack when there is one, over a drawn landscape. */
export function PreservePhoto({
  preserveId,
  photoIndex = 0,
  size = "thumbnail",
  style,
}: PreservePhotoProps): ReactElement {
  const isOnline = useIsOnline();
  const photo = useFeedStore(
    (state) => selectBundle(state, preserveId)?.preserve.photos[photoIndex],
  );
  const isThumbnail = size === "thumbnail";
  const url = isThumbnail ? photo?.thumbnailUrl : photo?.url;
  const part = usePackStore((state) =>
    selectPackRecord(state, preserveId)?.installed?.parts.find(
      (candidate) => candidate.url === url,
    ),
  );
  const alt = isThumbnail ? undefined : photo?.alt;
  const uri = part
    ? getAdapters().fileSystem.getUri(getPartPath(part))
    : url && getAbsoluteUrl(url);
  // A failed load is tried again when the source or the connection changes.
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const attemptKey = `${uri} ${isOnline}`;

  return (
    <View
      accessible={Boolean(alt)}
      role={alt ? "img" : undefined}
      aria-label={alt}
      aria-hidden={!alt}
      style={[styles.frame, isThumbnail && styles.thumbnail, style]}
    >
      <LandscapePlaceholder />
      {uri && attemptKey !== failedAttemptKey ? (
        <Image
          source={{ uri }}
          onLoad={() => setFailedAttemptKey(undefined)}
          onError={() => setFailedAttemptKey(attemptKey)}
          accessibilityLabel=""
          contentFit="cover"
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

function LandscapePlaceholder(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 120 90"
      preserveAspectRatio="xMidYMid slice"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.successTint }]}
    >
      <Circle cx={78} cy={32} r={8} fill={colors.primary} opacity={0.14} />
      <Path d="M0 54Q22 34 48 48T120 44V90H0Z" fill={colors.primary} opacity={0.14} />
      <Path d="M0 68Q34 50 66 62T120 56V90H0Z" fill={colors.primary} opacity={0.18} />
      <Path d="M0 76Q40 68 72 75T120 72V90H0Z" fill={colors.primary} opacity={0.22} />
      <Path
        d="M38 44l6 11h-3l5 9H30l5-9h-3ZM51 51l4 7h-2l3.5 6h-11l3.5-6h-2Z"
        fill={colors.primary}
        opacity={0.5}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  thumbnail: { borderRadius: radii.photo },
});
