import type { Preserve } from "@sassafras/shared/api";
import { formatInteger } from "@sassafras/shared/units/format";
import { countCharacters, listTrailOptions, MAX_NOTE_LENGTH } from "@sassafras/shared/visits/visit";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { useVisitForm, type VisitFormOptions } from "../../hooks/useVisitForm";
import { useBundle } from "../../stores/feedStore";
import { useWalk } from "../../stores/walkStore";
import { spacing } from "../../theme";
import { Button, Card, FieldError, FormField, Screen, TextField } from "../ui";
import { WalkSummaryRow } from "../walks/WalkSummaryRow";
import { PhotosField } from "./PhotosField";
import { PreserveField } from "./PreserveField";
import { TrailList } from "./TrailList";

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function VisitForm({
  title,
  ...options
}: VisitFormOptions & { title: string }): ReactElement {
  const { form, fields, maximumDate, photoImport, removePhoto, submit, submitError } =
    useVisitForm(options);
  const { errors, isSubmitting } = form.formState;
  const DatePicker = getAdapters().datePicker;
  const walk = useWalk(fields.walk?.id);
  const { initialFields } = options;
  const trailOptions = listTrailOptions(
    useBundle(fields.preserveId)?.trails ?? [],
    fields.preserveId === initialFields.preserveId ? initialFields.trails : [],
  );

  function changePreserve({ id, name }: Preserve): void {
    form.setValue("preserveId", id, EDIT_OPTIONS);
    form.setValue("preserveName", name, EDIT_OPTIONS);
    form.setValue("trails", [], EDIT_OPTIONS);
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <FieldError message={submitError} />
          <Button
            label="Save visit"
            isLoading={isSubmitting}
            isDisabled={photoImport.importingCount > 0}
            onPress={submit}
          />
        </>
      }
    >
      <View style={styles.fields}>
        {walk && (
          <Card variant="tinted">
            <WalkSummaryRow walk={walk} />
          </Card>
        )}
        <PreserveField
          preserveId={fields.preserveId}
          preserveName={fields.preserveName}
          isLocked={walk?.preserveId === fields.preserveId}
          error={errors.preserveId?.message}
          onChange={changePreserve}
        />
        <FormField label="Date" error={errors.date?.message}>
          <DatePicker
            accessibilityLabel="Date"
            value={fields.date}
            maximumDate={maximumDate}
            onChange={(date) => form.setValue("date", date, EDIT_OPTIONS)}
          />
        </FormField>
        <Controller
          control={form.control}
          name="note"
          render={({ field }) => (
            <TextField
              ref={field.ref}
              label="Note"
              hint={`${formatInteger(countCharacters(field.value))} of ${formatInteger(MAX_NOTE_LENGTH)}`}
              placeholder="What did you see or hear?"
              multiline
              value={field.value}
              error={errors.note?.message}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              style={styles.note}
            />
          )}
        />
        <PhotosField photos={fields.photos} photoImport={photoImport} onRemove={removePhoto} />
        {trailOptions.length > 0 && (
          <FormField label="Trails walked" hint="Optional">
            <TrailList
              trails={trailOptions}
              selection={{
                trails: fields.trails,
                onChange: (trails) => form.setValue("trails", trails, EDIT_OPTIONS),
              }}
            />
          </FormField>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  // A long note scrolls inside the field, which therefore always fits above the keyboard.
  note: { maxHeight: 160 },
});
