import { zodResolver } from "@hookform/resolvers/zod";
import { getDeviceDate } from "@sassafras/shared/time/easternTime";
import {
  createVisitFormSchema,
  MAX_PHOTO_COUNT,
  type PhotoRef,
  type VisitFields,
} from "@sassafras/shared/visits/visit";
import { useEffect, useRef, useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";

import { getAdapters } from "../adapters/registry";
import { confirm } from "../services/prompts";
import { deletePhoto } from "../services/visitPhotos";
import { discardDraft, saveDraft, saveVisit } from "../services/visits";
import { findRecoveredDraft, findVisit } from "../stores/visitStore";
import { useCurrentTime } from "./useCurrentTime";
import { useLeaveGuard } from "./useLeaveGuard";
import { type PhotoImport, usePhotoImport } from "./usePhotoImport";

export interface VisitFormOptions {
  visitId: string;
  /** A recovered draft of visitId takes precedence. */
  initialFields: VisitFields;
  onSaved: () => void;
}

interface VisitFormState {
  form: UseFormReturn<VisitFields>;
  fields: VisitFields;
  maximumDate: string;
  photoImport: PhotoImport;
  removePhoto: (photo: PhotoRef) => void;
  submit: () => void;
  /** The reason that the last attempt to save did not succeed. */
  submitError: string | undefined;
}

export function useVisitForm({
  visitId,
  initialFields,
  onSaved,
}: VisitFormOptions): VisitFormState {
  const [recoveredDraft] = useState(() => findRecoveredDraft(visitId));
  const today = getDeviceDate(useCurrentTime());
  // A saved date is after today when the phone has since traveled west across midnight.
  const maximumDate = initialFields.date > today ? initialFields.date : today;
  const form = useForm<VisitFields>({
    defaultValues: recoveredDraft?.fields ?? initialFields,
    resolver: zodResolver(createVisitFormSchema(maximumDate)),
    mode: "onChange",
  });
  const fields = useWatch({ control: form.control, compute: (values) => values });
  const { isDirty, isSubmitted, errors } = form.formState;
  const hasChanges = isDirty || recoveredDraft !== undefined;
  const isClosedRef = useRef(false);

  function setPhotos(photos: PhotoRef[]): void {
    form.setValue("photos", photos, { shouldDirty: true });
  }

  const photoImport = usePhotoImport({
    visitId,
    remainingCount: MAX_PHOTO_COUNT - fields.photos.length,
    shouldRecoverPending: recoveredDraft !== undefined,
    // Android may stop the app while the camera is open, even when the form is unchanged.
    onBeforePick: () => saveDraft({ visitId, fields: form.getValues() }),
    onImport: (photo) => setPhotos([...form.getValues("photos"), photo]),
  });

  // An undone change is stored too, or the draft would keep a photo whose files are deleted.
  const hasDraftRef = useRef(false);
  useEffect(() => {
    if (hasChanges) hasDraftRef.current = true;
    if (hasDraftRef.current && !isClosedRef.current) void saveDraft({ visitId, fields });
  }, [visitId, fields, hasChanges]);

  useLeaveGuard({
    shouldAsk: hasChanges || photoImport.importingCount > 0,
    askToLeave: async () => isClosedRef.current || (await confirmDiscard()),
    onLeave: () => {
      isClosedRef.current = true;
      void discardDraft(visitId);
    },
  });

  function removePhoto(photo: PhotoRef): void {
    const isSamePhoto = ({ localUri }: PhotoRef): boolean => localUri === photo.localUri;
    setPhotos(form.getValues("photos").filter((candidate) => !isSamePhoto(candidate)));
    // A saved photo keeps its files until the change is saved.
    if (!findVisit(visitId)?.photos.some(isSamePhoto)) void deletePhoto(photo);
  }

  async function saveFields(validFields: VisitFields): Promise<void> {
    try {
      await saveVisit(visitId, validFields);
    } catch {
      const message =
        "Your visit could not be saved. Free up some space on your phone, then try again.";
      form.setError("root", { message });
      return;
    }
    // A second press of Save must not navigate twice.
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    getAdapters().haptics.play("success");
    onSaved();
  }

  // An invalid field may be scrolled out of view, so the reason also appears beside the button.
  const isInvalid = isSubmitted && (errors.preserveId ?? errors.date ?? errors.note) !== undefined;
  return {
    form,
    fields,
    maximumDate,
    photoImport,
    removePhoto,
    submit: () => void form.handleSubmit(saveFields)(),
    submitError: errors.root?.message ?? (isInvalid ? "Check the field marked above." : undefined),
  };
}

function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: "Discard your changes?",
    message: "What you entered has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}
