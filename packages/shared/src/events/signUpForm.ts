import { z } from "zod";

import { createTextSchema, displayNameSchema } from "../account/forms";
import { zRegistrationRequest } from "../api";

export const MAX_PARTY_SIZE = 10;
export const MAX_NOTES_LENGTH = 300;

const { partySize, phone, notes } = zRegistrationRequest.shape;

/** Zod measures strings in code points, as the server does. */
export const signUpFormSchema = z.object({
  displayName: displayNameSchema,
  partySize,
  phone: createTextSchema(phone, "Keep the phone number to 32 characters"),
  notes: createTextSchema(notes, `Keep the notes to ${MAX_NOTES_LENGTH} characters`),
});

export type SignUpFields = z.infer<typeof signUpFormSchema>;
