import { getSeatError } from "./seats";
import { MAX_NOTES_LENGTH, MAX_PARTY_SIZE, signUpFormSchema } from "./signUpForm";

const VALID_FIELDS = { displayName: "Test Visitor", partySize: 1, phone: "", notes: "" };

test.each([
  ["the largest party", { partySize: MAX_PARTY_SIZE }, true],
  ["a larger party", { partySize: MAX_PARTY_SIZE + 1 }, false],
  ["an empty party", { partySize: 0 }, false],
  ["300 emoji in the notes", { notes: "🦉".repeat(MAX_NOTES_LENGTH) }, true],
  ["301 letters in the notes", { notes: "a".repeat(MAX_NOTES_LENGTH + 1) }, false],
  ["a phone number of 33 digits", { phone: "5".repeat(33) }, false],
  ["a name of spaces", { displayName: "  " }, false],
])("the form follows the contract for %s", (_name, fields, isValid) => {
  expect(signUpFormSchema.safeParse({ ...VALID_FIELDS, ...fields }).success).toBe(isValid);
});

test.each([
  [3, 3, undefined],
  [4, 3, "Only 3 seats left"],
  [2, 1, "Only 1 seat left"],
  [1, 0, "Full"],
])("a party of %i for %i seats gets the error %s", (partySize, seatsLeft, expectedError) => {
  expect(getSeatError(partySize, seatsLeft)).toBe(expectedError);
});
