import { getDeviceDate } from "@sassafras/shared/time/easternTime";
import { formatInteger, formatMiles } from "@sassafras/shared/units/format";
import type { Visit } from "@sassafras/shared/visits/visit";
import { getVisitTotals } from "@sassafras/shared/visits/visitLog";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Button, EmptyState, Screen, SkeletonList, StatRow } from "../components/ui";
import { VisitCard } from "../components/visits/VisitCard";
import { VisitLogNotices } from "../components/visits/VisitLogNotices";
import { useCurrentTime } from "../hooks/useCurrentTime";
import { loadVisits } from "../services/visits";
import { useBundles } from "../stores/feedStore";
import { useVisitStore } from "../stores/visitStore";
import { radii, shadows, sizes, spacing } from "../theme";

const LOG_VISIT_ACTION = {
  label: "Log visit",
  icon: "add",
  onPress: () => router.navigate("/visits/new"),
} as const;

export function VisitsScreen(): ReactElement {
  const status = useVisitStore((state) => state.status);
  const visits = useVisitStore((state) => state.visits);
  const hasList = status === "ready" && visits.length > 0;
  return (
    <Screen title="Visits" isTab isScrollable={!hasList}>
      {status === "loading" && <SkeletonList />}
      {status === "failed" && (
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title="Your visits could not load"
          message="Nothing was deleted."
          action={{ label: "Retry", icon: "refresh", onPress: loadVisits }}
        />
      )}
      {status === "ready" && (hasList ? <VisitList visits={visits} /> : <EmptyLog />)}
    </Screen>
  );
}

function EmptyLog(): ReactElement {
  return (
    <>
      <VisitLogNotices />
      <EmptyState
        icon="footsteps-outline"
        title="No visits yet — log your first walk."
        message="Keep the trails you walked, a note and your photos. They stay on this phone."
        action={LOG_VISIT_ACTION}
      />
    </>
  );
}

function VisitList({ visits }: { visits: Visit[] }): ReactElement {
  const today = getDeviceDate(useCurrentTime());
  return (
    <>
      <FlatList
        data={visits}
        extraData={today}
        keyExtractor={(visit) => visit.id}
        renderItem={({ item }) => <VisitCard visit={item} today={today} />}
        ListHeaderComponent={<ListHeader visits={visits} />}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={7}
        contentContainerStyle={styles.list}
      />
      <View style={styles.floatingAction}>
        <Button {...LOG_VISIT_ACTION} style={styles.floatingButton} />
      </View>
    </>
  );
}

function ListHeader({ visits }: { visits: Visit[] }): ReactElement {
  const publishedIds = useBundles().map((bundle) => bundle.preserve.id);
  const totals = getVisitTotals(visits, publishedIds);
  return (
    <View style={styles.header}>
      <StatRow
        stats={[
          {
            value: formatInteger(totals.visitCount),
            label: totals.visitCount === 1 ? "visit" : "visits",
          },
          {
            value: `${totals.visitedPreserveCount} of ${totals.knownPreserveCount}`,
            label: "preserves",
          },
          { value: formatMiles(totals.walkedMeters), label: "walked" },
        ]}
      />
      <VisitLogNotices />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.button + 2 * spacing.lg,
  },
  header: { gap: spacing.md },
  floatingAction: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
  floatingButton: { minWidth: 128, borderRadius: radii.full },
});
