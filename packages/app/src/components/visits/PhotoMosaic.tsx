import type { Visit } from "@sassafras/shared/visits/visit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Row } from "../ui";
import { PhotoTile } from "./PhotoTile";

const SINGLE_ROW_HEIGHT = 210;
const PAIR_ROW_HEIGHT = 150;

/** All of a visit's photos in pairs. With an odd count, the first photo has a row to itself. */
export function PhotoMosaic({ visit }: { visit: Visit }): ReactElement {
  const { photos } = visit;
  const rows = Array.from({ length: Math.ceil(photos.length / 2) }, (_, rowIndex) => {
    const endIndex = 2 * (rowIndex + 1) - (photos.length % 2);
    return photos.slice(Math.max(0, endIndex - 2), endIndex);
  });
  return (
    <View style={styles.mosaic}>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex}>
          {row.map((photo) => (
            <PhotoTile
              key={photo.localUri}
              visit={visit}
              photo={photo}
              height={row.length === 1 ? SINGLE_ROW_HEIGHT : PAIR_ROW_HEIGHT}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ mosaic: { gap: spacing.sm } });
