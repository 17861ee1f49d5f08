import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { fixedColors, radii, shadows, sizes } from "../../theme";
import { Icon, Text } from "../ui";

export function PreservePin({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Icon name="leaf" size={isSelected ? 22 : 16} tint={fixedColors.white} />
      </View>
    </View>
  );
}

export function ClusterPin({ count }: { count: number }): ReactElement {
  return (
    <View style={[styles.touchTarget, styles.halo]}>
      <View style={[styles.pin, styles.clusterPin]}>
        <Text variant="rowTitle" allowFontScaling={false} style={styles.count}>
          {count}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Larger than any pin, because Android clips a marker and its shadow to this box.
  touchTarget: { width: 52, height: 52, alignItems: "center", justifyContent: "center" },
  halo: { borderRadius: radii.full, backgroundColor: `${fixedColors.green}38` },
  pin: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.green,
    boxShadow: shadows.raised,
  },
  selectedPin: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    backgroundColor: fixedColors.darkGreen,
  },
  clusterPin: { width: 40, height: 40 },
  count: { color: fixedColors.white },
});
