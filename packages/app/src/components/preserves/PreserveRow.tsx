import type { Preserve } from "@sassafras/shared/api";
import type { LatLng } from "@sassafras/shared/geo/distance";
import type { MatchReason } from "@sassafras/shared/preserves/search";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useDistance } from "../../hooks/useDistance";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useOpenStatus } from "../../hooks/useOpenStatus";
import { spacing } from "../../theme";
import { ClosurePill } from "../notices/ClosurePill";
import { PackPill } from "../packs/PackPill";
import { PreservePhoto, Row, Text, Touchable } from "../ui";
import { OpenStatusPill } from "./OpenStatusPill";
import { formatCounty } from "./preserveText";

const REASON_PREFIXES: Record<MatchReason["kind"], string> = {
  species: "Lives here:",
  highlight: "Highlight:",
  activity: "Good for:",
  county: "In",
};

interface PreserveRowProps {
  preserve: Preserve;
  /** Distance is measured from here. Defaults to the user's position. */
  origin?: LatLng;
  reason?: MatchReason | null;
}

export const PreserveRow = memo(function PreserveRow({
  preserve,
  origin,
  reason,
}: PreserveRowProps): ReactElement {
  const distance = useDistance(preserve, origin);
  const openStatus = useOpenStatus(preserve);
  const isTextLarge = useIsTextLarge();
  const photoStyle = useIsNarrowWindow() ? styles.narrowPhoto : styles.photo;
  return (
    <Touchable
      testID="preserve-row"
      onPress={() => router.navigate(`/preserves/${preserve.id}`)}
      style={styles.row}
    >
      {!isTextLarge && <PreservePhoto preserveId={preserve.id} style={photoStyle} />}
      <View style={styles.text}>
        <Text variant="rowTitle">{preserve.name}</Text>
        <Row>
          <Text variant="caption" color={reason ? "success" : "textMuted"} style={styles.subtitle}>
            {reason ? `${REASON_PREFIXES[reason.kind]} ${reason.label}` : formatCounty(preserve)}
          </Text>
          {distance ? (
            <Text variant="label" color="textSecondary">
              {distance}
            </Text>
          ) : null}
        </Row>
        <Row shouldWrap gap="xs" style={styles.pills}>
          <OpenStatusPill status={openStatus} />
          <ClosurePill preserveId={preserve.id} />
          <PackPill preserveId={preserve.id} isCompact />
        </Row>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  photo: { width: 88, height: 82 },
  narrowPhoto: { width: 60, height: 68 },
  text: { flex: 1, gap: spacing.xxs },
  subtitle: { flex: 1 },
  pills: { marginTop: spacing.xs },
});
