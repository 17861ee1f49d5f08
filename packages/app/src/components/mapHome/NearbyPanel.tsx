import type { PreserveBundle } from "@sassafras/shared/api";
import type { LatLng } from "@sassafras/shared/geo/distance";
import { findNearby, NEARBY_RADIUS_MILES } from "@sassafras/shared/preserves/nearby";
import { formatCount } from "@sassafras/shared/units/format";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { createThemedStyles, radii, shadows, spacing } from "../../theme";
import { PreserveList } from "../preserves/PreserveList";
import { IconButton, Row, Text } from "../ui";

const WINDOW_HEIGHT_FRACTION = 0.4;

interface NearbyPanelProps {
  bundles: readonly PreserveBundle[];
  origin: LatLng;
  isApproximate: boolean;
  onClose: () => void;
}

export function NearbyPanel({
  bundles,
  origin,
  isApproximate,
  onClose,
}: NearbyPanelProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { results, isWithinRadius } = findNearby(bundles, origin);
  const title = isWithinRadius ? "Near you" : "Nearest preserves";
  const count = isWithinRadius ? formatCount(results.length, "preserve") : "None";
  const label = `${count} within ${NEARBY_RADIUS_MILES} miles`;
  useAnnouncement(`${title}. ${label}`);

  return (
    <View style={[styles.panel, { height: height * WINDOW_HEIGHT_FRACTION }]}>
      <Row style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="name">
            {title}
          </Text>
          {isApproximate && (
            <Text variant="caption" color="textMuted">
              From your approximate location
            </Text>
          )}
        </View>
        <IconButton icon="close" accessibilityLabel="Close list" onPress={onClose} />
      </Row>
      <PreserveList items={results} label={label} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.sm },
  title: { flex: 1 },
}));
