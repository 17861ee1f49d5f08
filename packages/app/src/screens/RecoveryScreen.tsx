import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { EmptyState } from "../components/ui";
import { createThemedStyles } from "../theme";

/** Shown after an unexpected error. It needs no navigator and no store. */
export function RecoveryScreen({ retry }: { retry: () => unknown }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="leaf-outline"
        tone="warning"
        title="Something went wrong."
        message="Your visits, favorites and offline packs are still on this phone."
        action={{ label: "Try again", icon: "refresh", onPress: retry }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
