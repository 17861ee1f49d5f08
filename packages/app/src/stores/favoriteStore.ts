import { create } from "zustand";

export interface Favorite {
  preserveId: string;
  addedAt: string;
}

export const useFavoriteStore = create<{ favorites: Favorite[] }>(() => ({ favorites: [] }));

export function useIsFavorite(preserveId: string): boolean {
  return useFavoriteStore(({ favorites }) =>
    favorites.some((favorite) => favorite.preserveId === preserveId),
  );
}
