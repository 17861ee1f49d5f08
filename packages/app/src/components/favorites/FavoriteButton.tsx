import type { ReactElement } from "react";

import { setFavorite } from "../../services/favorites";
import { useIsFavorite } from "../../stores/favoriteStore";
import { IconButton } from "../ui";

export function FavoriteButton({ preserveId }: { preserveId: string }): ReactElement {
  const isFavorite = useIsFavorite(preserveId);
  return (
    <IconButton
      icon={isFavorite ? "star" : "star-outline"}
      color={isFavorite ? "primary" : "text"}
      variant="floating"
      accessibilityLabel={isFavorite ? "Remove favorite" : "Favorite"}
      onPress={() => void setFavorite(preserveId, !isFavorite)}
    />
  );
}
