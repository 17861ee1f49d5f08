import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FavoritesList } from "../components/favorites/FavoritesList";
import { PackList } from "../components/packs/PackList";
import { Screen, SegmentedControl } from "../components/ui";
import { spacing } from "../theme";

const SEGMENTS = [
  { value: "favorites", label: "Favorites" },
  { value: "packs", label: "Offline packs" },
] as const;

export function SavedScreen(): ReactElement {
  const { section } = useLocalSearchParams<{ section?: string }>();
  const selectedSection = section === "packs" ? "packs" : "favorites";
  return (
    <Screen title="Saved" isTab isScrollable={false}>
      <View style={styles.segments}>
        <SegmentedControl
          segments={SEGMENTS}
          selectedValue={selectedSection}
          onChange={(value) => router.setParams({ section: value })}
        />
      </View>
      {selectedSection === "packs" ? <PackList /> : <FavoritesList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
