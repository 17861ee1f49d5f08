import { zodResolver } from "@hookform/resolvers/zod";
import type { Event, UserProfile } from "@sassafras/shared/api";
import type { RegistrationRecord } from "@sassafras/shared/events/registrationRecord";
import { getSeatError } from "@sassafras/shared/events/seats";
import { signUpFormSchema, type SignUpFields } from "@sassafras/shared/events/signUpForm";
import { router } from "expo-router";
import { useRef } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";

import { getAdapters } from "../adapters/registry";
import { submitSignUp } from "../services/events/registrationCommands";
import { confirm, hideToast, showToast } from "../services/prompts";
import { useRegistrations } from "../stores/registrationStore";
import { useLeaveGuard } from "./useLeaveGuard";

interface SignUpFormState {
  form: UseFormReturn<SignUpFields>;
  /** Set while the party is larger than the seats left. */
  seatError: string | undefined;
  /** The reason that the last attempt did not succeed. */
  submitError: string | undefined;
  submit: (joinWaitlist: boolean) => void;
}

/** Starts from a failed attempt at event, or else from the contact details of an earlier sign-up. */
function getDefaultFields(
  event: Event,
  profile: UserProfile,
  records: RegistrationRecord[],
): SignUpFields {
  const failure = records.find(({ eventId, state }) => eventId === event.id && state === "failed");
  const queuedName = records.find(({ request }) => request)?.request?.displayName;
  return {
    displayName: profile.displayName || (queuedName ?? ""),
    partySize: failure?.partySize ?? 1,
    phone: (failure ?? records.at(-1))?.phone ?? "",
    notes: failure?.notes ?? "",
  };
}

/** Shown beside the button, since the party size and its error may be scrolled out of view. */
function getSeatAdvice({ seatsLeft }: Event): string {
  return seatsLeft === 0
    ? "The last seats have gone. You can join the waitlist above."
    : "Choose a smaller party, or join the waitlist.";
}

function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: "Leave without signing up?",
    message: "What you entered will be lost.",
    confirmLabel: "Leave",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}

export function useSignUpForm(event: Event, profile: UserProfile): SignUpFormState {
  const form = useForm<SignUpFields>({
    defaultValues: getDefaultFields(event, profile, useRegistrations()),
    resolver: zodResolver(signUpFormSchema),
    mode: "onChange",
  });
  const { dirtyFields, errors, isSubmitted, isSubmitting } = form.formState;
  const partySize = useWatch({ control: form.control, name: "partySize" });
  // While submitting, the seat count may already include this party.
  const seatError = isSubmitting ? undefined : getSeatError(partySize, event.seatsLeft);
  const isClosedRef = useRef(false);
  // isSubmitting changes only at the next render, which a second press can precede.
  const isSendingRef = useRef(false);

  const hasTypedText = Boolean(dirtyFields.displayName || dirtyFields.phone || dirtyFields.notes);
  useLeaveGuard({
    shouldAsk: hasTypedText && !isSubmitting,
    askToLeave: async () => isClosedRef.current || (await confirmDiscard()),
    onLeave: () => void (isClosedRef.current = true),
  });

  function showError(message: string): void {
    getAdapters().haptics.play("warning");
    form.setError("root", { message });
  }

  function closeForm(record: RegistrationRecord | undefined): void {
    // A registration from another phone has replaced this one.
    if (!record) showToast("You had already signed up for this event.");
    if (record?.state === "confirmed") getAdapters().haptics.play("success");
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    router.dismissTo({ pathname: "/events/[eventId]", params: { eventId: event.id } });
  }

  async function sendFields(fields: SignUpFields, joinWaitlist: boolean): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    const signUp = { ...fields, userId: profile.id, eventId: event.id, joinWaitlist };
    let record: RegistrationRecord | undefined;
    try {
      record = await submitSignUp(signUp);
    } catch {
      showError("Your sign-up could not be saved. Free up some space, then try again.");
      return;
    } finally {
      isSendingRef.current = false;
    }
    if (record?.refusalMessage) showError(record.refusalMessage);
    else closeForm(record);
  }

  function submitForm(joinWaitlist: boolean): void {
    // It may be the toast of an earlier failure.
    hideToast();
    if (seatError && !joinWaitlist) showError(getSeatAdvice(event));
    else void form.handleSubmit((fields) => sendFields(fields, joinWaitlist))();
  }

  const isInvalid = isSubmitted && Boolean(errors.displayName ?? errors.phone ?? errors.notes);
  const submitError =
    errors.root?.message ?? (isInvalid ? "Check the field marked above." : undefined);
  return { form, seatError, submitError, submit: submitForm };
}
