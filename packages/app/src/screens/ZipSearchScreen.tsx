import { sortByDistance } from "@sassafras/shared/preserves/nearby";
import { parseZip } from "@sassafras/shared/preserves/zip";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { PreserveList } from "../components/preserves/PreserveList";
import { EmptyState, Screen } from "../components/ui";
import { ZipField } from "../components/zip/ZipField";
import { lookUpZip } from "../services/zipLookup";
import { useBundles } from "../stores/feedStore";
import { spacing } from "../theme";

export function ZipSearchScreen({ zipText }: { zipText: string }): ReactElement {
  const bundles = useBundles();
  const location = useMemo(() => {
    const zip = parseZip(zipText);
    return zip ? lookUpZip(zip) : null;
  }, [zipText]);

  return (
    <Screen title="Search by zip" isScrollable={false}>
      <View style={styles.field}>
        <ZipField initialText={zipText} onZipFound={(zip) => router.setParams({ zip })} />
      </View>
      {location ? (
        <PreserveList
          items={sortByDistance(bundles, location)}
          label={`Nearest to ${location.label}`}
          origin={location}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyState}>
          <EmptyState
            icon="location-outline"
            title="Try another zip code."
            action={{ label: "Browse by name", onPress: () => router.replace("/browse") }}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  emptyState: { flexGrow: 1 },
});
