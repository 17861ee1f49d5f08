import { MAX_PHOTO_COUNT, type PhotoRef } from "@sassafras/shared/visits/visit";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import type { PhotoImport } from "../../hooks/usePhotoImport";
import { createThemedStyles, radii, spacing, useTheme } from "../../theme";
import { Button, FormField, Row, Text } from "../ui";
import { PhotoCornerButton } from "./PhotoCornerButton";
import { VisitPhoto } from "./VisitPhoto";

interface PhotosFieldProps {
  photos: PhotoRef[];
  photoImport: PhotoImport;
  onRemove: (photo: PhotoRef) => void;
}

export function PhotosField({ photos, photoImport, onRemove }: PhotosFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { pickPhotos, importingCount, error } = photoImport;
  const isAddingDisabled = importingCount > 0 || photos.length >= MAX_PHOTO_COUNT;
  return (
    <FormField label="Photos" hint={`${photos.length} of ${MAX_PHOTO_COUNT}`} error={error}>
      {photos.length + importingCount > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.localUri} style={styles.cell}>
              <View style={styles.tile}>
                <VisitPhoto
                  photo={photo}
                  size="thumbnail"
                  accessibilityLabel={`Photo ${index + 1}`}
                />
                <PhotoCornerButton
                  icon="close"
                  corner="top"
                  accessibilityLabel={`Remove photo ${index + 1}`}
                  onPress={() => onRemove(photo)}
                />
              </View>
            </View>
          ))}
          {Array.from({ length: importingCount }, (_, index) => (
            <View key={index} style={styles.cell}>
              <ActivityIndicator
                aria-label="Adding photo"
                color={colors.textMuted}
                style={styles.tile}
              />
            </View>
          ))}
        </View>
      )}
      <Row shouldWrap>
        <Button
          label="Take photo"
          icon="camera-outline"
          variant="tonal"
          isCompact
          isDisabled={isAddingDisabled}
          onPress={() => pickPhotos("camera")}
          style={styles.button}
        />
        <Button
          label="Add photos"
          icon="images-outline"
          variant="tonal"
          isCompact
          isDisabled={isAddingDisabled}
          onPress={() => pickPhotos("library")}
          style={styles.button}
        />
      </Row>
      <Text variant="caption" color="textMuted">
        Photos stay on this phone, without their location.
      </Text>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    borderRadius: radii.photo,
    overflow: "hidden",
    backgroundColor: colors.surfaceMuted,
  },
  button: { flexGrow: 1, flexBasis: 132 },
}));
