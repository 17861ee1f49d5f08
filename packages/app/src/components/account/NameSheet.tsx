import { zodResolver } from "@hookform/resolvers/zod";
import { profileFormSchema } from "@sassafras/shared/account/forms";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { describeFailure } from "../../domain/accountText";
import { changeDisplayName } from "../../services/account/accountCommands";
import { Button, ModalSheet } from "../ui";
import { ControlledTextField } from "./ControlledTextField";

export const NAME_INPUT_PROPS = {
  label: "Your name",
  hint: "For the attendee list",
  autoComplete: "name",
  autoCapitalize: "words",
  autoCorrect: false,
} as const;

interface NameSheetProps {
  initialName: string;
  onClose: () => void;
}

export function NameSheet({ initialName, onClose }: NameSheetProps): ReactElement {
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { displayName: initialName },
    resolver: zodResolver(profileFormSchema),
  });

  const saveName = handleSubmit(async ({ displayName }) => {
    try {
      await changeDisplayName(displayName);
      onClose();
    } catch (error) {
      setError("displayName", { message: describeFailure(error, "change your name") });
    }
  });

  return (
    <ModalSheet title="Display name" isVisible onClose={onClose}>
      <ControlledTextField
        control={control}
        name="displayName"
        {...NAME_INPUT_PROPS}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void saveName()}
      />
      <Button label="Save" isLoading={formState.isSubmitting} onPress={() => void saveName()} />
    </ModalSheet>
  );
}
