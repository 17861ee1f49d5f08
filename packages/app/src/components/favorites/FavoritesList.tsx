import { formatCount } from "@sassafras/shared/units/format";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useFavoriteStore } from "../../stores/favoriteStore";
import { useBundles } from "../../stores/feedStore";
import { PreserveList } from "../preserves/PreserveList";
import { EmptyState } from "../ui";

export function FavoritesList(): ReactElement {
  const favorites = useFavoriteStore((state) => state.favorites);
  const items = useBundles()
    .filter(({ preserve }) => favorites.some(({ preserveId }) => preserveId === preserve.id))
    .map((bundle) => ({ bundle }));

  return (
    <PreserveList
      items={items}
      label={formatCount(items.length, "favorite")}
      emptyState={
        <EmptyState
          icon="star-outline"
          title="Star a preserve to keep it here."
          action={{ label: "Browse preserves", onPress: () => router.navigate("/browse") }}
        />
      }
    />
  );
}
