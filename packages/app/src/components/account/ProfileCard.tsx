import type { UserProfile } from "@sassafras/shared/api";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { getInitials } from "../../domain/accountText";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useIsSessionExpired } from "../../stores/accountStore";
import { createThemedStyles, radii, spacing } from "../../theme";
import { Card, Icon, IconButton, Text } from "../ui";
import { NameSheet } from "./NameSheet";

export function ProfileCard({ profile }: { profile: UserProfile }): ReactElement {
  const styles = useStyles();
  const isSessionExpired = useIsSessionExpired();
  const [isEditing, setIsEditing] = useState(false);
  const isTextLarge = useIsTextLarge();
  const { displayName, email } = profile;

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        {displayName ? (
          <Text variant="name" color="success" allowFontScaling={false}>
            {getInitials(displayName)}
          </Text>
        ) : (
          <Icon name="person" size={24} color="success" />
        )}
      </View>
      <View accessible style={styles.text}>
        <Text variant="name" color={displayName ? "text" : "textMuted"}>
          {displayName || "No name yet"}
        </Text>
        <Text
          variant="note"
          color="textMuted"
          numberOfLines={isTextLarge ? undefined : 1}
          ellipsizeMode="middle"
        >
          {email}
        </Text>
      </View>
      {!isSessionExpired && (
        <IconButton
          icon="create-outline"
          accessibilityLabel="Edit name"
          color="primary"
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && <NameSheet initialName={displayName} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  avatar: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.successTint,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
