import { z } from "zod";

export const MAX_NOTE_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 10;

const photoRefSchema = z.object({
  /** Relative to the document directory, whose absolute path changes between app updates. */
  localUri: z.string(),
  width: z.number(),
  height: z.number(),
  takenAt: z.string(),
});

/** A copy of a trail's description, which outlives the trail's removal from the feed. */
const visitTrailSchema = z.object({
  id: z.string(),
  name: z.string(),
  colorHex: z.string(),
  blaze: z.string(),
  lengthKm: z.number(),
});

/** What the visit form edits. */
const visitFieldsSchema = z.object({
  /** A calendar date, as YYYY-MM-DD. It is never converted to an instant. */
  date: z.iso.date(),
  preserveId: z.string(),
  preserveName: z.string(),
  trails: z.array(visitTrailSchema),
  note: z.string(),
  photos: z.array(photoRefSchema),
  /** The recorded walk that this visit logs. */
  walk: z.object({ id: z.string(), distanceMeters: z.number() }).nullable(),
});

export const visitSchema = visitFieldsSchema.extend({
  id: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

/** The unsaved content of the form for visitId, which may be a new visit. */
export const visitDraftSchema = z.object({ visitId: z.string(), fields: visitFieldsSchema });

export type VisitDraft = z.infer<typeof visitDraftSchema>;
export type PhotoRef = z.infer<typeof photoRefSchema>;
export type VisitTrail = z.infer<typeof visitTrailSchema>;
export type VisitFields = z.infer<typeof visitFieldsSchema>;
export type Visit = z.infer<typeof visitSchema>;

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** The rules that fields must meet to be saved with a date up to maximumDate. */
export function createVisitFormSchema(maximumDate: string): z.ZodType<VisitFields, VisitFields> {
  return visitFieldsSchema.extend({
    date: z.iso
      .date("Choose a date")
      .refine((date) => date <= maximumDate, "Choose today or an earlier day"),
    preserveId: z.string().min(1, "Choose a preserve"),
    note: z
      .string()
      .refine(
        (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
        "Keep the note to 1,000 characters",
      ),
    photos: z.array(photoRefSchema).max(MAX_PHOTO_COUNT, `Keep to ${MAX_PHOTO_COUNT} photos`),
  });
}

export function toVisitTrail({ id, name, colorHex, blaze, lengthKm }: VisitTrail): VisitTrail {
  return { id, name, colorHex, blaze, lengthKm };
}

/** The published trails, followed by those of savedTrails that the feed has since dropped. */
export function listTrailOptions(
  publishedTrails: VisitTrail[],
  savedTrails: VisitTrail[],
): VisitTrail[] {
  const publishedIds = new Set(publishedTrails.map((trail) => trail.id));
  return [
    ...publishedTrails.map(toVisitTrail),
    ...savedTrails.filter(({ id }) => !publishedIds.has(id)),
  ];
}
