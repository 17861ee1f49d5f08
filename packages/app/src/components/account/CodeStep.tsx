import { zodResolver } from "@hookform/resolvers/zod";
import {
  codeFormSchema,
  extractSignInCode,
  SIGN_IN_CODE_LENGTH,
} from "@sassafras/shared/account/forms";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { describeFailure } from "../../domain/accountText";
import { requestSignInCode, signIn } from "../../services/account/accountCommands";
import { fontFamilies, REDUCED_MAX_FONT_SCALE, spacing, typography } from "../../theme";
import { Banner, Button, Row, Screen, Text } from "../ui";
import { ControlledTextField } from "./ControlledTextField";
import { SignInIntro } from "./SignInIntro";

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { control, formState, handleSubmit, getValues, setValue, setError, clearErrors } = useForm({
    defaultValues: { code: "" },
    resolver: zodResolver(codeFormSchema),
  });
  const [resendStatus, setResendStatus] = useState<"idle" | "sending" | "sent">("idle");

  function showFailure(error: unknown): void {
    setError("code", { message: describeFailure(error, "sign in") });
    setResendStatus("idle");
  }

  const submitCode = handleSubmit(({ code }) => signIn(email, code).catch(showFailure));

  function changeCode(text: string): void {
    const previousCode = getValues("code");
    const code = extractSignInCode(text, previousCode);
    // Each submission spends one of five guesses, so an unchanged code is not sent again.
    if (code === previousCode) return;
    setValue("code", code);
    clearErrors();
    if (code.length === SIGN_IN_CODE_LENGTH && !formState.isSubmitting) void submitCode();
  }

  function resendCode(): void {
    clearErrors();
    setValue("code", "");
    setResendStatus("sending");
    requestSignInCode(email).then(() => setResendStatus("sent"), showFailure);
  }

  return (
    <Screen
      title="Sign in"
      footer={
        <Button
          label="Sign in"
          isLoading={formState.isSubmitting}
          onPress={() => void submitCode()}
        />
      }
    >
      <SignInIntro title="Check your email">
        Enter the code sent to <Text style={styles.email}>{email}</Text>. It works for 15 minutes.
      </SignInIntro>
      {/* No maxLength: it would truncate pasted text before the digits are extracted. */}
      <ControlledTextField
        control={control}
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        autoFocus
        onChangeText={changeCode}
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        style={styles.code}
      />
      {resendStatus === "sent" && (
        <Banner isAlert tone="success" message="A new code is on its way. Either one will work." />
      )}
      <Row shouldWrap style={styles.links}>
        <Button
          label="Resend code"
          variant="plain"
          isCompact
          isLoading={resendStatus === "sending"}
          onPress={resendCode}
        />
        <Button label="Change email" variant="plain" isCompact onPress={onChangeEmail} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  email: { fontFamily: fontFamilies.semibold },
  code: {
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
    letterSpacing: spacing.md,
    textAlign: "center",
  },
  links: { justifyContent: "center" },
});
