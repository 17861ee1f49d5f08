import type { Preserve } from "@sassafras/shared/api";
import { getBounds, padBounds } from "@sassafras/shared/geo/bounds";
import type { ReactElement } from "react";
import { View } from "react-native";

import { usePreserveTiles } from "../../hooks/useTiles";
import { createThemedStyles, fixedColors, radii } from "../../theme";
import { BaseMap } from "../map/BaseMap";
import { formatCounty } from "../preserves/preserveText";
import { Blaze, ListRow, Section } from "../ui";

const MAP_RADIUS_METERS = 160;

/** The hours, and the parking location on a small map. */
export function VisitingSection({ preserve }: { preserve: Preserve }): ReactElement {
  const styles = useStyles();
  const tiles = usePreserveTiles(preserve.id);
  const parking = { lat: preserve.parkingLat, lng: preserve.parkingLng };
  const coordinates = `${parking.lat.toFixed(5)}, ${parking.lng.toFixed(5)}`;

  return (
    <Section title="Plan your visit">
      <View>
        {preserve.hours ? (
          <ListRow icon="time-outline" title="Hours" subtitle={preserve.hours} hasDivider />
        ) : null}
        <ListRow
          icon="car-outline"
          title="Parking"
          subtitle={`${formatCounty(preserve)} ${preserve.zip}`.trim() + `\n${coordinates}`}
        />
      </View>
      {tiles && (
        <View style={styles.map}>
          <BaseMap
            accessibilityLabel="Map of the parking area"
            tiles={tiles}
            initialBounds={padBounds(getBounds([parking]), MAP_RADIUS_METERS)}
            minZoom={12}
            maxZoom={17}
            isInteractive={false}
            markers={[
              {
                id: "parking",
                position: parking,
                accessibilityLabel: "Parking",
                content: <Blaze blaze="P" colorHex={fixedColors.slate} size={32} isMarker />,
              },
            ]}
          />
        </View>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    height: 170,
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
