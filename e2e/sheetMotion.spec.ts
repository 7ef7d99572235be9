import type { Page } from "@playwright/test";

import { expect, test } from "~/e2e/support/fixtures";

/** Opens and closes a sheet, and returns each opacity between 0 and 1 that its backdrop had. */
async function recordSheetOpacities(page: Page) {
  const opacities = await page.evaluateHandle(() => {
    const values: number[] = [];
    new MutationObserver(() => {
      const backdrop = document.querySelector<HTMLElement>("[role=dialog] > div");
      const opacity = Number(backdrop?.style.opacity);
      if (opacity > 0 && opacity < 1) values.push(opacity);
    }).observe(document.body, { subtree: true, attributeFilter: ["style"] });
    return values;
  });

  await page.getByRole("button", { name: "Create production" }).click();
  await expect(page.locator("[role=dialog] > div").first()).toHaveCSS("opacity", "1");
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.locator("[role=dialog]")).toHaveCount(0);
  return opacities.jsonValue();
}

test("a closing sheet lets a tap reach the screen", async ({ crew, openPhone }) => {
  const { page } = await openPhone({ account: crew.admin });
  await page.getByText("No productions yet").waitFor();
  await page.getByRole("button", { name: "Create production" }).click();
  const closeButton = await page.getByRole("button", { name: "Close" }).elementHandle();

  // Runs in the page, since a round trip can take longer than the exit animation.
  const hitTest = await closeButton.evaluate(async (button: HTMLElement) => {
    const dialog = button.closest("[role=dialog]")!;
    const isClosing = new Promise((resolve) => {
      new MutationObserver(resolve).observe(dialog, { attributeFilter: ["aria-hidden"] });
    });
    button.click();
    await isClosing;
    const target = document.elementFromPoint(innerWidth / 2, innerHeight - 40);
    return { isSheetDrawn: dialog.isConnected, label: target?.closest("button")?.ariaLabel };
  });

  expect(hitTest).toEqual({ isSheetDrawn: true, label: "Join with code" });
});

test("a sheet's backdrop fades", async ({ crew, openPhone }) => {
  const { page } = await openPhone({ account: crew.admin });

  expect(await recordSheetOpacities(page)).not.toEqual([]);
});

test("a sheet opens and closes without intermediate frames when motion is reduced", async ({
  crew,
  openPhone,
}) => {
  const { page } = await openPhone({ account: crew.admin, isMotionReduced: true });

  expect(await recordSheetOpacities(page)).toEqual([]);
});
