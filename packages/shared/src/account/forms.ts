import { z } from "zod";

import { zAccountUpdate, zSessionRequest, zSignInCodeRequest } from "../api";

export const SIGN_IN_CODE_LENGTH = 6;

/** A trimmed string that fails with message unless schema, which is the contract's, accepts it. */
export function createTextSchema(schema: z.ZodType, message: string): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => schema.safeParse(text).success, message);
}

export const displayNameSchema = createTextSchema(
  zAccountUpdate.shape.displayName,
  "Enter your name, in up to 80 characters",
);

export const profileFormSchema = z.object({ displayName: displayNameSchema });

export const emailFormSchema = z.object({
  email: createTextSchema(
    zSignInCodeRequest.shape.email.regex(z.regexes.unicodeEmail),
    "Enter a valid email address",
  ),
});

export const codeFormSchema = z.object({
  code: createTextSchema(zSessionRequest.shape.code, "Enter the 6 digits from the email"),
});

function extractDigits(text: string): string {
  return text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}

/**
 * The code in typed or pasted text, such as "123 456" or "Your code is 123456." A whole code that
 * was pasted beside previousCode replaces it.
 */
export function extractSignInCode(text: string, previousCode = ""): string {
  const addedDigits = extractDigits(text.replace(previousCode, ""));
  return addedDigits.length === SIGN_IN_CODE_LENGTH ? addedDigits : extractDigits(text);
}
