import type { Activity } from "@sassafras/shared/api";
import {
  ACTIVITY_LABELS,
  createSearchIndex,
  searchPreserves,
} from "@sassafras/shared/preserves/search";
import { formatCount } from "@sassafras/shared/units/format";
import { useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { PreserveList } from "../components/preserves/PreserveList";
import { ACTIVITY_ICONS } from "../components/preserves/preserveText";
import { Chip, EmptyState, Screen, SearchField } from "../components/ui";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useBundles } from "../stores/feedStore";
import { spacing } from "../theme";

const ACTIVITIES = Object.keys(ACTIVITY_LABELS) as Activity[];

export function BrowseScreen(): ReactElement {
  const bundles = useBundles();
  const [query, setQuery] = useState("");
  const [activities, setActivities] = useState<Activity[]>([]);
  const searchIndex = useMemo(() => createSearchIndex(bundles), [bundles]);
  const results = searchPreserves(searchIndex, query, activities);
  const countLabel = formatCount(results.length, "preserve");
  useAnnouncement(results.length > 0 ? countLabel : null);

  function toggleActivity(activity: Activity): void {
    const others = activities.filter((other) => other !== activity);
    setActivities(activities.includes(activity) ? others : [...others, activity]);
  }

  function clearFilters(): void {
    setQuery("");
    setActivities([]);
  }

  return (
    <Screen title="Browse by name" isScrollable={false}>
      <View style={styles.field}>
        <SearchField label="Filter preserves" value={query} onChangeText={setQuery} />
      </View>
      <View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {ACTIVITIES.map((activity) => (
            <Chip
              key={activity}
              label={ACTIVITY_LABELS[activity]}
              icon={ACTIVITY_ICONS[activity]}
              isSelected={activities.includes(activity)}
              onPress={() => toggleActivity(activity)}
            />
          ))}
        </ScrollView>
      </View>
      <PreserveList
        items={results}
        label={countLabel}
        emptyState={
          <EmptyState
            icon="search-outline"
            title="No preserves match."
            message="Try a name, a plant, an animal or a county."
            action={{ label: "Clear filters", onPress: clearFilters }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
