import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { existsSync } from "node:fs";

import { PYTHON_PATH, SERVER_DIRECTORY } from "~/scripts/paths";
import { waitForSuccess } from "~/scripts/processes";

export type Environment = Record<string, string>;

/** One line of the SMTP server's output. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Connects through the local socket as the current user, which a stock PostgreSQL allows. */
export const DATABASE_URL = process.env.DATABASE_URL ?? "postgresql:///pullsheet_dev";

/** Returns the settings that a development server and a test server have in common. */
export function getLocalEnvironment(smtpPort: number): Environment {
  return {
    REDIS_URL: process.env.REDIS_URL ?? "redis://127.0.0.1:6379/0",
    CORS_ORIGINS: '["*"]',
    LOG_LEVEL: "WARNING",
    SMTP_HOST: "127.0.0.1",
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: "none",
    MAIL_FROM: "pullsheet@example.com",
  };
}

/** Runs `python -m` with the server's packages and this directory's modules. */
function spawnModule(
  commandArguments: string[],
  environment: Environment,
  options: SpawnOptions = {},
): ChildProcess {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are not installed: run `poetry -C server install`.");
  }
  return spawn(PYTHON_PATH, ["-m", ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, PYTHONPATH: __dirname },
    ...options,
  });
}

/** Checks that Redis answers, creates the database if it is absent and migrates it. */
export async function prepareStorage(environment: Environment): Promise<void> {
  await waitForSuccess(spawnModule(["manage_storage", "prepare"], environment));
  await waitForSuccess(spawnModule(["alembic", "upgrade", "head"], environment));
}

export function checkMigrations(environment: Environment): Promise<void> {
  return waitForSuccess(spawnModule(["alembic", "check"], environment));
}

/** Drops the database and deletes the Redis keys. */
export function removeStorage(environment: Environment): Promise<void> {
  return waitForSuccess(spawnModule(["manage_storage", "remove"], environment));
}

export function spawnApi(
  { host, port }: { host: string; port: number },
  environment: Environment,
  options: SpawnOptions,
  extraArguments: string[] = [],
): ChildProcess {
  const address = ["--host", host, "--port", String(port)];
  const command = ["uvicorn", "pullsheet.main:create_app", "--factory", "--log-level", "warning"];
  const socketOptions = ["--ws-per-message-deflate", "false"];
  const commandArguments = [...command, ...address, ...socketOptions, ...extraArguments];
  return spawnModule(commandArguments, environment, options);
}

export function spawnCelery(
  commandArguments: string[],
  environment: Environment,
  options: SpawnOptions,
): ChildProcess {
  const command = ["celery", "--quiet", "--app", "pullsheet.worker"];
  return spawnModule([...command, ...commandArguments], environment, options);
}

/** Starts an SMTP server that writes each `Mail` to its standard output. */
export function spawnSmtpServer(port: number, options: SpawnOptions): ChildProcess {
  const address = ["--listen", `127.0.0.1:${port}`];
  const command = ["aiosmtpd", "--nosetuid", "--class", "print_mail.MailPrinter"];
  return spawnModule([...command, ...address], {}, options);
}
