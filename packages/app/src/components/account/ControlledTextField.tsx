import type { ComponentProps, ReactElement } from "react";
import { Controller, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";

import { TextField } from "../ui";

interface ControlledTextFieldProps<Fields extends FieldValues> extends ComponentProps<
  typeof TextField
> {
  control: Control<Fields>;
  name: FieldPathByValue<Fields, string>;
}

/** A TextField that takes its value and its error from a form. */
export function ControlledTextField<Fields extends FieldValues>({
  control,
  name,
  ...props
}: ControlledTextFieldProps<Fields>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...props}
        />
      )}
    />
  );
}
