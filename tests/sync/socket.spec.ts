import assert from "node:assert/strict";
import { test } from "node:test";

import { Account } from "~/dev/seed/Account";
import { startTestServer } from "~/scripts/testServer";
import { Phone } from "~/tests/sync/Phone";

test(
  "a colleague's change arrives through the socket while the poll timer is stopped",
  { timeout: 120_000 },
  async (context) => {
    const server = await startTestServer();
    const phone = new Phone({ apiUrl: server.apiUrl, hasManualTimers: true, hasSocket: true });
    context.after(async () => {
      await phone.engine.stop();
      phone.destroy();
      await server.stop();
    });
    const account = await Account.signUp(server.apiUrl, "admin@example.com", "Prop Master");
    const { id: productionId } = await account.createProduction("Night Shift");
    await phone.start();
    await phone.session.acceptAuthentication(account);
    phone.engine.openProduction(productionId);

    // The poll on connecting can deliver one prop. The others need an event.
    for (const name of ["Lamp", "Clock", "Chair"]) {
      const arrival = new Promise<void>((resolve) =>
        phone.engine.store.subscribe(
          ({ openProduction }) => openProduction?.props[0]?.name === name && resolve(),
        ),
      );
      await account.createProp(productionId, { name });
      await arrival;
      await phone.waitUntilIdle();
      assert.equal(phone.state.openProduction?.props[0]?.name, name);
    }
  },
);
