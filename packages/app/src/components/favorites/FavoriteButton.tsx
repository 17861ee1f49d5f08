import type { ReactElement } from "react";

import { setFavorite } from "../../services/favorites";
import { useIsFavorite } from "../../stores/favoriteStore";
import { IconButton } from "../ui";

interface FavoriteButtonProps {
  preserveId: string;
  isFloating: boolean;
}

export function FavoriteButton({ preserveId, isFloating }: FavoriteButtonProps): ReactElement {
  const isFavorite = useIsFavorite(preserveId);
  return (
    <IconButton
      icon={isFavorite ? "star" : "star-outline"}
      color={isFavorite ? "primary" : "text"}
      variant={isFloating ? "floating" : "plain"}
      accessibilityLabel={isFavorite ? "Remove favorite" : "Favorite"}
      onPress={() => void setFavorite(preserveId, !isFavorite)}
    />
  );
}
