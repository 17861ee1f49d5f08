import type { PackRecord } from "@sassafras/shared/packs/packRecord";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePackTransfer } from "../../stores/packStore";
import { spacing } from "../../theme";
import { ProgressBar, Text } from "../ui";
import { formatTransfer, getTransferProgress } from "./packText";

/** The only part that re-renders as bytes arrive. */
export function PackProgress({ record }: { record: PackRecord }): ReactElement {
  const transfer = usePackTransfer(record.preserveId);
  return (
    <View style={styles.container}>
      <Text variant="caption" color="textMuted">
        {formatTransfer(transfer)}
      </Text>
      <ProgressBar
        progress={getTransferProgress(transfer)}
        accessibilityLabel={`Downloading ${record.preserveName}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, flexShrink: 1, gap: spacing.xs } });
