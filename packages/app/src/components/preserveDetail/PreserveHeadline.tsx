import type { PreserveBundle } from "@sassafras/shared/api";
import { formatInteger, formatMiles } from "@sassafras/shared/units/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useDistance } from "../../hooks/useDistance";
import { useOpenStatus } from "../../hooks/useOpenStatus";
import { spacing } from "../../theme";
import { OpenStatusPill } from "../preserves/OpenStatusPill";
import { formatCounty } from "../preserves/preserveText";
import { Row, StatRow, Text, type Stat } from "../ui";

function getStats({ preserve, trails }: PreserveBundle): Stat[] {
  const acreage = {
    value: formatInteger(preserve.acres),
    label: Math.round(preserve.acres) === 1 ? "acre" : "acres",
  };
  if (trails.length === 0) return [acreage];
  const lengthMeters = trails.reduce((total, trail) => total + trail.lengthKm * 1000, 0);
  return [
    acreage,
    { value: formatMiles(lengthMeters), label: "of trails" },
    { value: String(trails.length), label: trails.length === 1 ? "trail" : "trails" },
  ];
}

/** The name, the open status and the headline figures. */
export function PreserveHeadline({ bundle }: { bundle: PreserveBundle }): ReactElement {
  const { preserve } = bundle;
  const openStatus = useOpenStatus(preserve);
  const distance = useDistance(preserve);
  const facts = [openStatus?.detail ?? formatCounty(preserve), distance && `${distance} away`];
  return (
    <View style={styles.container}>
      <Text role="heading" variant="title">
        {preserve.name}
      </Text>
      <Row shouldWrap style={styles.status}>
        <OpenStatusPill status={openStatus} isBesideDetail />
        <Text variant="caption" color="textMuted" style={styles.facts}>
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </Row>
      <StatRow stats={getStats(bundle)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  status: { marginBottom: spacing.sm },
  facts: { flexGrow: 1, flexBasis: "50%" },
});
