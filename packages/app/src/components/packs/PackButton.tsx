import type { PackState } from "@sassafras/shared/packs/packRecord";
import { formatBytes } from "@sassafras/shared/units/format";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { cancelPackDownload } from "../../services/packs/packQueue";
import { getDownloadBytes, requestPacks } from "../../services/packs/packRequests";
import { selectFeedEntry, useFeedStore } from "../../stores/feedStore";
import { usePackRecord, usePackState } from "../../stores/packStore";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import { Icon, IconButton, Text, Touchable, type IconName } from "../ui";
import { PackProgress } from "./PackProgress";
import { PACK_FAILURE_MESSAGES } from "./packText";

type IdleState = Exclude<PackState, "queued" | "downloading"> | "absent";

const APPEARANCES: Record<IdleState, { label: string; icon: IconName }> = {
  absent: { label: "Download for offline", icon: "download-outline" },
  ready: { label: "Saved offline", icon: "checkmark-circle" },
  stale: { label: "Update offline pack", icon: "sync" },
  failed: { label: "Retry download", icon: "refresh" },
};

interface PackButtonProps {
  preserveId: string;
  style?: StyleProp<ViewStyle>;
}

/** Downloads, updates or retries a preserve's pack, and shows its size and progress. */
export function PackButton({ preserveId, style }: PackButtonProps): ReactElement | null {
  const styles = useStyles();
  const entry = useFeedStore((state) => selectFeedEntry(state, preserveId));
  const record = usePackRecord(preserveId);
  const packState = usePackState(preserveId) ?? "absent";
  const failure = record?.download?.failure;
  const failureMessage = failure ? PACK_FAILURE_MESSAGES[failure] : null;
  useAnnouncement(failureMessage);
  if (!entry) return null;

  if (packState === "queued" || packState === "downloading") {
    return (
      <View style={[styles.button, styles.progress, style]}>
        {record && <PackProgress record={record} />}
        <IconButton
          icon="close"
          accessibilityLabel="Cancel download"
          onPress={() => void cancelPackDownload(preserveId)}
        />
      </View>
    );
  }

  const { label, icon } = APPEARANCES[packState];
  const isReady = packState === "ready";
  const color = isReady ? "success" : "text";
  const detail = packState === "absent" ? formatBytes(getDownloadBytes([entry])) : failureMessage;
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={() =>
        isReady ? router.dismissTo("/saved?section=packs") : void requestPacks([entry])
      }
      style={[styles.button, isReady && styles.ready, style]}
    >
      <Icon name={icon} size={18} color={color} />
      <View style={styles.labels}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {detail ? (
          <Text variant="fine" color={failure ? "danger" : "textMuted"}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  progress: { paddingRight: 0, gap: 0 },
  ready: { backgroundColor: colors.successTint },
  labels: { flexShrink: 1, paddingVertical: spacing.xs },
}));
