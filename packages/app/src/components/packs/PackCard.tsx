import {
  getPackState,
  getTotalBytes,
  type PackRecord,
  type PackState,
} from "@sassafras/shared/packs/packRecord";
import { formatShortDate } from "@sassafras/shared/time/format";
import { formatBytes } from "@sassafras/shared/units/format";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { cancelPackDownload } from "../../services/packs/packQueue";
import { requestPackDeletion, requestPacks } from "../../services/packs/packRequests";
import { selectFeedEntry, useFeedStore } from "../../stores/feedStore";
import { spacing } from "../../theme";
import {
  Button,
  Card,
  IconButton,
  Pill,
  PreservePhoto,
  Row,
  Text,
  Touchable,
  type PillProps,
} from "../ui";
import { PackProgress } from "./PackProgress";
import { PACK_FAILURE_MESSAGES } from "./packText";

const STATE_PILLS: Partial<Record<PackState, PillProps>> = {
  ready: { label: "Ready", tone: "success", icon: "checkmark-circle" },
  stale: { label: "Out of date", tone: "warning" },
  failed: { label: "Failed", tone: "danger" },
};
const ACTION_LABELS: Partial<Record<PackState, string>> = { stale: "Update", failed: "Retry" };
/** Below this width, in points at the normal text size, the action moves under the text. */
const MIN_WIDTH_FOR_INLINE_ACTION = 360;

function describePack({ installed, download }: PackRecord, now: Date): string {
  if (download?.failure) {
    const message = PACK_FAILURE_MESSAGES[download.failure];
    return installed ? `${message}. The earlier pack still works.` : message;
  }
  if (!installed) return "";
  const date = formatShortDate(new Date(installed.downloadedAt), now);
  return `${formatBytes(getTotalBytes(installed.parts))} · ${date}`;
}

export function PackCard({ record, now }: { record: PackRecord; now: Date }): ReactElement {
  const { preserveId } = record;
  const { width, fontScale } = useWindowDimensions();
  const entry = useFeedStore((state) => selectFeedEntry(state, preserveId));
  const name = entry?.name ?? record.preserveName;
  const packState = getPackState(record, entry?.contentVersion);
  const isActive = packState === "queued" || packState === "downloading";
  const pill = entry ? STATE_PILLS[packState] : { label: "No longer in the guide" };
  const actionLabel = ACTION_LABELS[packState];
  const isActionInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_ACTION;

  const action = entry && actionLabel && (
    <Button
      label={actionLabel}
      accessibilityLabel={`${actionLabel} ${name}`}
      variant="tonal"
      isCompact
      onPress={() => void requestPacks([entry])}
    />
  );

  return (
    <Card style={styles.card}>
      <Row gap="xxs">
        <Touchable
          onPress={() => router.navigate(`/preserves/${preserveId}`)}
          style={styles.summary}
        >
          <PreservePhoto preserveId={preserveId} style={styles.photo} />
          <View style={styles.text}>
            <Text variant="rowTitle">{name}</Text>
            {isActive ? (
              <PackProgress record={record} />
            ) : (
              <>
                <Text variant="caption" color="textMuted">
                  {describePack(record, now)}
                </Text>
                <Row>{pill && <Pill {...pill} />}</Row>
              </>
            )}
          </View>
        </Touchable>
        {isActionInline && action}
        {isActive ? (
          <IconButton
            icon="close"
            color="textMuted"
            accessibilityLabel={`Cancel download of ${name}`}
            onPress={() => void cancelPackDownload(preserveId)}
          />
        ) : (
          <IconButton
            icon="trash-outline"
            color="textMuted"
            accessibilityLabel={`Delete ${name}`}
            onPress={() => void requestPackDeletion(record)}
          />
        )}
      </Row>
      {!isActionInline && action ? <View style={styles.stackedAction}>{action}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingRight: spacing.xxs },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  photo: { width: 64, height: 64 },
  text: { flex: 1, gap: 3, paddingRight: spacing.xs },
  stackedAction: { paddingRight: 10 },
});
