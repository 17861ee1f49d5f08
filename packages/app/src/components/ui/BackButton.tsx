import type { ReactElement } from "react";

import { goBack } from "../../services/navigation";
import { IconButton } from "./IconButton";

export function BackButton({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  return (
    <IconButton
      icon="chevron-back"
      accessibilityLabel="Back"
      variant={isFloating ? "floating" : "plain"}
      color={isFloating ? "text" : "primary"}
      onPress={goBack}
    />
  );
}
