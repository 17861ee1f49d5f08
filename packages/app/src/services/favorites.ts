import { z } from "zod";

import { getAdapters } from "../adapters/registry";
import { useFavoriteStore, type Favorite } from "../stores/favoriteStore";
import { showStorageFailure } from "./prompts";
import { defineCollection } from "./storage";

const storedFavorites = defineCollection<Favorite>(
  "favorite",
  1,
  z.object({ preserveId: z.string(), addedAt: z.iso.datetime() }),
);

export async function loadFavorites(): Promise<void> {
  useFavoriteStore.setState({ favorites: (await storedFavorites.readAll()).records });
}

export async function setFavorite(preserveId: string, isFavorite: boolean): Promise<void> {
  const favorite = { preserveId, addedAt: new Date().toISOString() };
  try {
    if (isFavorite) await storedFavorites.write(preserveId, favorite);
    else await storedFavorites.remove(preserveId);
  } catch {
    showStorageFailure();
    return;
  }
  getAdapters().haptics.play("selection");
  useFavoriteStore.setState(({ favorites }) => {
    const others = favorites.filter((other) => other.preserveId !== preserveId);
    return { favorites: isFavorite ? [...others, favorite] : others };
  });
}
