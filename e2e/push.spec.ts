import { createProp, expect, test } from "~/e2e/support/fixtures";

test("a push message triggers a poll", async ({ crew, production, openPhone }) => {
  const phone = await openPhone({ account: crew.member });
  const { page } = phone;
  // With no socket and no timers, only the push message can start a poll.
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.clock.install();
  await phone.launch();
  await page.getByRole("button", { name: "Night Shift" }).click();
  await expect(page.getByRole("button", { name: "0 Pulled" })).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  await createProp(crew.admin, production.id);

  await phone.emitPush({ productionId: production.id });

  await expect(page.getByRole("button", { name: "1 Pulled" })).toBeVisible();
});
