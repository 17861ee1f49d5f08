import { emailFormSchema, extractSignInCode } from "./forms";

test.each(["012345", "012 345", "Your code is 012345.", "012345\nIt works for 15 minutes."])(
  "the code is extracted from %j",
  (text) => {
    expect(extractSignInCode(text)).toBe("012345");
  },
);

test("a code pasted after a wrong one replaces it", () => {
  expect(extractSignInCode("999999012345", "999999")).toBe("012345");
});

test("a seventh typed digit is ignored", () => {
  expect(extractSignInCode("0123456", "012345")).toBe("012345");
});

test("an email address loses its surrounding spaces", () => {
  expect(emailFormSchema.parse({ email: " a+b@example.org " }).email).toBe("a+b@example.org");
});

test.each(["", "visitor", "visitor@", "a b@example.org"])("%j is not an email address", (email) => {
  expect(emailFormSchema.safeParse({ email }).success).toBe(false);
});
