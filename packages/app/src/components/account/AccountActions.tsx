import { isUnsent } from "@sassafras/shared/events/registrationRecord";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { describeFailure } from "../../domain/accountText";
import { deleteCurrentAccount, signOut } from "../../services/account/accountCommands";
import { confirm, showToast } from "../../services/prompts";
import { useIsSessionExpired } from "../../stores/accountStore";
import { useRegistrations } from "../../stores/registrationStore";
import { useTheme } from "../../theme";
import { FieldError, ListRow, Section } from "../ui";

async function confirmSignOut(hasUnsentRequests: boolean): Promise<void> {
  const isConfirmed = await confirm({
    title: "Sign out?",
    message: hasUnsentRequests
      ? "A sign-up or cancellation has not been sent yet. It will wait on this phone until you sign in again."
      : "Your sign-ups stay booked. Favorites and visits stay on this phone.",
    confirmLabel: "Yes, sign out",
  });
  if (isConfirmed) await signOut();
}

function confirmDeletion(): Promise<boolean> {
  return confirm({
    title: "Delete your account?",
    message:
      "Your name and email are removed, and your upcoming sign-ups are cancelled. This can’t be undone. Favorites and visits stay on this phone.",
    confirmLabel: "Delete my account",
    cancelLabel: "Keep my account",
    isDestructive: true,
  });
}

export function AccountActions(): ReactElement {
  const { colors } = useTheme();
  const hasUnsentRequests = useRegistrations().some(isUnsent);
  const isSessionExpired = useIsSessionExpired();
  const [isDeleting, setIsDeleting] = useState(false);
  const [deletionError, setDeletionError] = useState<string>();

  async function handleDelete(): Promise<void> {
    if (isSessionExpired) return setDeletionError("Sign in again to delete your account.");
    if (isDeleting || !(await confirmDeletion())) return;
    setDeletionError(undefined);
    setIsDeleting(true);
    try {
      await deleteCurrentAccount();
      showToast("Your account was deleted");
    } catch (error) {
      setDeletionError(describeFailure(error, "delete your account"));
    }
    setIsDeleting(false);
  }

  return (
    <Section title="Manage">
      <View>
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          trailing={null}
          hasDivider
          onPress={() => void confirmSignOut(hasUnsentRequests)}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          titleColor="danger"
          trailing={isDeleting && <ActivityIndicator aria-label="Deleting" color={colors.danger} />}
          onPress={() => void handleDelete()}
        />
        <FieldError message={deletionError} />
      </View>
    </Section>
  );
}
