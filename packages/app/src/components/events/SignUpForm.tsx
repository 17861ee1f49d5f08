import type { Event, UserProfile } from "@sassafras/shared/api";
import { MAX_NOTES_LENGTH } from "@sassafras/shared/events/signUpForm";
import { countCharacters } from "@sassafras/shared/visits/visit";
import { useState, type ReactElement } from "react";
import { Controller, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useSignUpForm } from "../../hooks/useSignUpForm";
import { useIsOnline } from "../../stores/networkStore";
import { spacing } from "../../theme";
import { ControlledTextField } from "../account/ControlledTextField";
import { NAME_INPUT_PROPS } from "../account/NameSheet";
import { Banner, Button, FieldError, Screen, Text } from "../ui";
import { EventSummary } from "./EventSummary";
import { PartySizeField } from "./PartySizeField";

export function SignUpForm({
  event,
  profile,
}: {
  event: Event;
  profile: UserProfile;
}): ReactElement {
  const { form, seatError, submitError, submit } = useSignUpForm(event, profile);
  const { control, formState } = form;
  const notes = useWatch({ control, name: "notes" });
  const isOnline = useIsOnline();
  // Both are fixed when the form opens, so that a live update cannot change what a button does.
  const [isWaitlistForm] = useState(event.seatsLeft === 0);
  const [isNameRequired] = useState(profile.displayName === "");
  const partyError = isWaitlistForm ? undefined : seatError;
  const title = isWaitlistForm ? "Join the waitlist" : "Sign up";

  return (
    <Screen
      title={title}
      footer={
        <>
          <FieldError message={submitError === partyError ? undefined : submitError} />
          <Button
            label={title}
            isLoading={formState.isSubmitting}
            onPress={() => submit(isWaitlistForm)}
          />
        </>
      }
    >
      <EventSummary event={event} />
      {isWaitlistForm && (
        <Banner
          icon="hourglass"
          message="Freed seats go to the earliest party that fits. We’ll email you if that is yours."
        />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message="Your sign-up will be sent when you reconnect. Seats are not confirmed until then."
        />
      )}
      <View style={styles.fields}>
        <Controller
          control={control}
          name="partySize"
          render={({ field }) => (
            <PartySizeField
              value={field.value}
              error={partyError}
              onChange={(partySize) => {
                form.clearErrors("root");
                field.onChange(partySize);
              }}
            />
          )}
        />
        {partyError && (
          <Button
            label="Join the waitlist instead"
            icon="hourglass-outline"
            variant="outlined"
            isCompact
            onPress={() => submit(true)}
          />
        )}
        {isNameRequired && (
          <ControlledTextField control={control} name="displayName" {...NAME_INPUT_PROPS} />
        )}
        <ControlledTextField
          control={control}
          name="phone"
          label="Phone"
          hint="Optional"
          inputMode="tel"
          autoComplete="tel"
        />
        <ControlledTextField
          control={control}
          name="notes"
          label="Notes"
          hint={notes ? `${countCharacters(notes)} of ${MAX_NOTES_LENGTH}` : "Optional"}
          placeholder="Anything the organizer should know?"
          multiline
          style={styles.notes}
        />
        <Text variant="caption" color="textMuted">
          The organizer gets these details with your name and email, {profile.email}.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.xs },
  notes: { maxHeight: 160 },
});
