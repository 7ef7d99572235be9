import type { ChildProcess, SpawnOptions } from "node:child_process";
import { randomBytes } from "node:crypto";
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { getFreePort, stopProcess, waitUntilHealthy } from "~/scripts/processes";
import {
  DATABASE_URL,
  getLocalEnvironment,
  prepareStorage,
  removeStorage,
  spawnApi,
  spawnCelery,
  spawnSmtpServer,
  type Environment,
  type Mail,
} from "~/scripts/serverCommands";

export interface TestServerOptions {
  /** Also starts a Celery worker and an SMTP server. */
  hasWorker?: boolean;
  /** Settings that replace the defaults. */
  environment?: Environment;
}

export interface TestServer {
  apiUrl: string;
  apiProcess: ChildProcess;
  /** The server's settings, including DATABASE_URL and MEDIA_DIRECTORY. */
  environment: Environment;
  mailLogPath: string;
  /** Stops the processes and removes the database, the Redis keys and the files. */
  stop(): Promise<void>;
}

export function readMails(mailLogPath: string): Mail[] {
  const completeLines = readFileSync(mailLogPath, "utf8").split("\n").slice(0, -1);
  return completeLines.map((line) => JSON.parse(line));
}

/** Starts an API with its own port, database, Redis key prefix and media directory. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const name = `pullsheet_test_${randomBytes(6).toString("hex")}`;
  const directory = mkdtempSync(path.join(tmpdir(), "pullsheet-"));
  const mailLogPath = path.join(directory, "mail.jsonl");
  const [port, smtpPort] = await Promise.all([getFreePort(), getFreePort()]);
  const apiUrl = `http://127.0.0.1:${port}`;
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = `/${name}`;
  const environment = {
    ...getLocalEnvironment(smtpPort),
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: name,
    SECRET_KEY: randomBytes(32).toString("hex"),
    MEDIA_DIRECTORY: path.join(directory, "media"),
    PUBLIC_URL: apiUrl,
    SIGNUP_LIMIT_PER_ADDRESS: "100000/hour",
    ...options.environment,
  };
  const children: ChildProcess[] = [];

  async function stopServer(): Promise<void> {
    await Promise.all(children.map(stopProcess));
    rmSync(directory, { recursive: true, force: true });
    await removeStorage(environment);
  }

  try {
    await prepareStorage(environment);
    // Standard output belongs to the caller, which may print a table there.
    const spawnOptions: SpawnOptions = { stdio: ["ignore", process.stderr, "inherit"] };
    const apiProcess = spawnApi({ host: "127.0.0.1", port }, environment, spawnOptions);
    children.push(apiProcess);
    if (options.hasWorker) {
      const mailLog = openSync(mailLogPath, "w");
      children.push(
        spawnSmtpServer(smtpPort, { stdio: ["ignore", mailLog, "inherit"] }),
        spawnCelery(["worker", "--pool", "solo"], environment, spawnOptions),
      );
      closeSync(mailLog);
    }
    await waitUntilHealthy(`${apiUrl}/health`, apiProcess);
    return { apiUrl, apiProcess, environment, mailLogPath, stop: stopServer };
  } catch (error) {
    // The clean-up fails too when storage is unreachable, and must not hide the cause.
    await stopServer().catch(() => {});
    throw error;
  }
}
