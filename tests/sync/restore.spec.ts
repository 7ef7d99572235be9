import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import path from "node:path";
import { after, before, test } from "node:test";

import { Account } from "~/dev/seed/Account";
import { PYTHON_PATH, SERVER_DIRECTORY } from "~/scripts/paths";
import { stopProcess, waitForSuccess, waitUntilHealthy } from "~/scripts/processes";
import { spawnApi } from "~/scripts/serverCommands";
import { startTestServer, type TestServer } from "~/scripts/testServer";
import { NO_CAPTURE_DETAILS } from "~/tests/factories";
import { Phone } from "~/tests/sync/Phone";
import {
  createJpeg,
  normalizeContent,
  readServerContent,
  signInAgain,
} from "~/tests/sync/serverSupport";

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(async () => {
  await stopProcess(server.apiProcess);
  await server.stop();
});

function runCommand(command: string, ...commandArguments: string[]): Promise<void> {
  const env = { ...process.env, ...server.environment };
  return waitForSuccess(spawn(command, commandArguments, { cwd: SERVER_DIRECTORY, env }));
}

function createBackup(backupPath: string): Promise<void> {
  return runCommand(
    "pg_dump",
    "--format=custom",
    `--file=${backupPath}`,
    server.environment.DATABASE_URL!,
  );
}

async function restoreBackup(backupPath: string): Promise<void> {
  await stopProcess(server.apiProcess);
  await runCommand(
    "pg_restore",
    "--clean",
    `--dbname=${server.environment.DATABASE_URL}`,
    backupPath,
  );
  await runCommand(PYTHON_PATH, "-m", "pullsheet.operations.finish_restore");
  const address = { host: "127.0.0.1", port: Number(new URL(server.apiUrl).port) };
  server.apiProcess = spawnApi(address, server.environment, { stdio: "inherit" });
  await waitUntilHealthy(`${server.apiUrl}/health`, server.apiProcess);
}

test("a phone that was ahead of a restored backup converges and keeps its unsent capture", async (context) => {
  const phone = new Phone({ apiUrl: server.apiUrl, hasManualTimers: true });
  context.after(() => phone.destroy());
  const backupPath = path.join(phone.directory, "backup.dump");
  const account = await Account.signUp(server.apiUrl, "admin@example.com", "Prop Master");
  const { id: productionId } = await account.createProduction("Night Shift");
  await account.createProp(productionId, { name: "In the backup" });
  await createBackup(backupPath);
  await account.createProp(productionId, { name: "Lost in the restore" });

  await phone.start();
  await phone.session.acceptAuthentication(account);
  await phone.engine.pollProduction(productionId);
  phone.intercept = () => Promise.reject(new Error("Offline"));
  const capture = phone.takePhoto(await createJpeg());
  await phone.engine.createCaptures(productionId, [capture], {
    ...NO_CAPTURE_DETAILS,
    name: "Unsent",
  });
  await phone.waitUntilIdle();

  await restoreBackup(backupPath);
  const restoredAccount = await signInAgain(account);
  // These writes take the production's revision past the phone's cursor.
  await restoredAccount.createProp(productionId, { name: "Later 1" });
  await restoredAccount.createProp(productionId, { name: "Later 2" });
  phone.intercept = (request, send) => send(request);
  await phone.engine.pollProduction(productionId);
  await phone.waitUntilIdle();
  assert.equal(phone.session.isExpired, true);
  await phone.session.acceptAuthentication(restoredAccount);
  await phone.waitUntilIdle();

  const view = await phone.engine.readProduction(productionId);
  assert.deepEqual(view.props.map(({ name }) => name).sort(), [
    "In the backup",
    "Later 1",
    "Later 2",
    "Unsent",
  ]);
  assert.deepEqual(normalizeContent(view), await readServerContent(restoredAccount, productionId));
});
