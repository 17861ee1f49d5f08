import type { Locator, Page } from "@playwright/test";

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Drags a finger from the right edge of element to its left edge. The page needs hasTouch. */
export async function swipeLeft(element: Locator): Promise<void> {
  const page = element.page();
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  // Playwright's touchscreen can only tap.
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: "touchStart" | "touchMove", fraction: number) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x: x + width * fraction, y: y + height / 2 }],
    });
  await dispatchTouch("touchStart", 0.9);
  for (const fraction of [0.8, 0.6, 0.4, 0.2, 0.1]) await dispatchTouch("touchMove", fraction);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
