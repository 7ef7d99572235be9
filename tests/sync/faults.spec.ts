import * as fc from "fast-check";
import { test } from "node:test";

import { Account } from "~/dev/seed/Account";
import { startTestServer } from "~/scripts/testServer";
import { stepSequence } from "~/tests/sync/faultSteps";
import { checkInvariants } from "~/tests/sync/invariants";
import { createJpeg } from "~/tests/sync/serverSupport";
import { Simulation } from "~/tests/sync/Simulation";

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 10);
const SEED = Number(process.env.SYNC_SEED ?? 1);
/** Shrinking reruns sequences against the server, so it is opt-in. */
const IS_SHRINKING = Boolean(process.env.SYNC_SHRINK);

test(`three phones converge and lose nothing in ${RUN_COUNT} sequences with seed ${SEED}`, async (context) => {
  const server = await startTestServer({
    environment: { INVITE_LIMIT_PER_USER: "100000/hour", INVITE_LIMIT_PER_ADDRESS: "100000/hour" },
  });
  context.after(() => server.stop());
  const jpeg = await createJpeg();
  const accounts = await Promise.all(
    ["admin", "dresser", "assistant"].map((name) =>
      Account.signUp(server.apiUrl, `${name}@example.com`, name),
    ),
  );
  const totals = { steps: 0, photos: 0, notes: 0, deletedProps: 0 };

  const property = fc.asyncProperty(stepSequence, async (steps) => {
    const production = await accounts[0]!.createProduction("Night Shift");
    const simulation = new Simulation(accounts, production, jpeg);
    try {
      await simulation.start();
      for (const step of steps) {
        await simulation.runStep(step);
      }
      await simulation.recoverAll();
      await checkInvariants(simulation);
    } finally {
      await simulation.destroy();
    }
    totals.steps += steps.length;
    totals.photos += simulation.model.photos.size;
    totals.notes += simulation.model.notes.length;
    totals.deletedProps += simulation.model.deletedPropIds.size;
  });

  await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, endOnFailure: !IS_SHRINKING });
  context.diagnostic(`Checked ${JSON.stringify(totals)}`);
});
