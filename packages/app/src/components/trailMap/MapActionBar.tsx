import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { createThemedStyles, spacing } from "../../theme";
import { Button, type IconName } from "../ui";

interface MapActionBarProps {
  isRecording: boolean;
  isGuiding: boolean;
  onStartWalk: () => void;
  onFinishWalk: () => void;
  onToggleGuidance: () => void;
  onHeightChange: (height: number) => void;
}

/** The two main actions, fixed under the sheet. */
export function MapActionBar(props: MapActionBarProps): ReactElement {
  const { isRecording, isGuiding } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  const getIcon = (name: IconName): IconName | undefined => (isNarrow ? undefined : name);

  return (
    <View
      style={styles.bar}
      onLayout={(event) => props.onHeightChange(event.nativeEvent.layout.height)}
    >
      <View style={[styles.buttons, { marginBottom: Math.max(insets.bottom, spacing.md) }]}>
        <Button
          label={isRecording ? "Finish walk" : "Start walk"}
          icon={getIcon(isRecording ? "flag-outline" : "footsteps-outline")}
          variant="outlined"
          onPress={isRecording ? props.onFinishWalk : props.onStartWalk}
          style={styles.walkButton}
        />
        <Button
          label={isGuiding ? "End guidance" : "Back to parking"}
          icon={getIcon(isGuiding ? "close" : "return-down-back")}
          variant={isGuiding ? "tonal" : "filled"}
          onPress={props.onToggleGuidance}
          style={styles.guidanceButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: "row", gap: spacing.sm },
  walkButton: { flex: 5 },
  guidanceButton: { flex: 6 },
}));
