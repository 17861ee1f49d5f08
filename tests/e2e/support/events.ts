import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";
import type { Session } from "@sassafras/shared/api";

import { expect, type Backend } from "./fixtures";
import { pressButton } from "./interactions";

/** The server limits the codes for each address, so each test uses its own. */
export function createEmail() {
  return `visitor-${randomUUID().slice(0, 8)}@example.org`;
}

/** Text on the top screen. The screens under it stay in the page. */
export function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function requestCode(page: Page, email: string) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await pressButton(page, "Send code");
  await expect(page.getByLabel("6-digit code")).toBeVisible();
}

/** Completes the sign-in form that is open, with the code from the SMTP sink. */
export async function signIn(page: Page, backend: Backend, email = createEmail()) {
  await requestCode(page, email);
  await page.getByLabel("6-digit code").fill(await backend.readSignInCode(email));
  await expect(page.getByLabel("6-digit code")).toBeHidden();
}

export async function increasePartySize(page: Page, stepCount: number) {
  for (let step = 0; step < stepCount; step++) await pressButton(page, "Increase party size");
}

/** Books seats as another visitor, through the API. Returns a function that cancels them. */
export async function bookSeats(backend: Backend, eventId: string, partySize: number) {
  const headers = new Headers({ "Content-Type": "application/json" });
  const callApi = async (method: string, path: string, body?: object) => {
    const request = { method, headers, body: JSON.stringify(body) };
    const response = await fetch(backend.apiUrl + path, request);
    expect(response.ok, `${method} ${path} answered ${response.status}`).toBe(true);
    return response;
  };

  const email = createEmail();
  await callApi("POST", "/auth/codes", { email });
  const code = await backend.readSignInCode(email);
  const response = await callApi("POST", "/auth/sessions", { email, code });
  headers.set("Authorization", `Bearer ${((await response.json()) as Session).token}`);
  await callApi("PATCH", "/account", { displayName: "Another Visitor" });
  const id = randomUUID();
  await callApi("POST", "/registrations", { id, eventId, partySize });
  return async () => void (await callApi("DELETE", `/registrations/${id}`));
}
