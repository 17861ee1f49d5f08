import { zodResolver } from "@hookform/resolvers/zod";
import { emailFormSchema } from "@sassafras/shared/account/forms";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import { describeFailure } from "../../domain/accountText";
import { requestSignInCode } from "../../services/account/accountCommands";
import { Button, Screen, Text } from "../ui";
import { ControlledTextField } from "./ControlledTextField";
import { SignInIntro } from "./SignInIntro";

interface EmailStepProps {
  initialEmail: string;
  purpose: string;
  onContinue: (email: string) => void;
}

export function EmailStep({ initialEmail, purpose, onContinue }: EmailStepProps): ReactElement {
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(emailFormSchema),
  });
  const [hasRequestFailed, setHasRequestFailed] = useState(false);

  const sendCode = handleSubmit(async ({ email }) => {
    try {
      await requestSignInCode(email);
      onContinue(email);
    } catch (error) {
      setError("email", { message: describeFailure(error, "sign in") });
      setHasRequestFailed(true);
    }
  });
  // A request that timed out may still have sent its code, and earlier codes stay valid.
  const skipToCode = handleSubmit(({ email }) => onContinue(email));

  return (
    <Screen
      title="Sign in"
      footer={
        <Button
          label="Send code"
          isLoading={formState.isSubmitting}
          onPress={() => void sendCode()}
        />
      }
    >
      <SignInIntro title="What’s your email?">
        {purpose} We’ll email you a 6-digit code, so there is no password.
      </SignInIntro>
      <ControlledTextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={formState.isSubmitting ? undefined : () => void sendCode()}
      />
      {hasRequestFailed && (
        <Button
          label="I already have a code"
          variant="plain"
          isCompact
          onPress={() => void skipToCode()}
        />
      )}
      <Text variant="caption" color="textMuted">
        Your first sign-in creates your account. Favorites and visits stay on this phone.
      </Text>
    </Screen>
  );
}
