import type { SpeciesType } from "@sassafras/shared/api";
import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, useTheme } from "../../theme";
import { Icon, type IconName } from "../ui";

export const SPECIES_TYPES: Record<SpeciesType, { label: string; icon: IconName }> = {
  plant: { label: "Plant", icon: "flower-outline" },
  bird: { label: "Bird", icon: "binoculars-outline" },
  mammal: { label: "Mammal", icon: "paw-outline" },
  reptile: { label: "Reptile", icon: "egg-outline" },
  amphibian: { label: "Amphibian", icon: "water-outline" },
  insect: { label: "Insect", icon: "bug-outline" },
};

export function SpeciesBadge({ type, size }: { type: SpeciesType; size: number }): ReactElement {
  const { colors } = useTheme();
  const tone = type === "plant" ? "success" : "warning";
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.full,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon name={SPECIES_TYPES[type].icon} size={size / 2} color={tone} />
    </View>
  );
}
