import type { ChildProcess, SpawnOptions } from "node:child_process";
import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";

import { DEMO_PASSWORD } from "~/dev/seed/Account";
import { createDirectorySource, renderPicture, type PictureSource } from "~/dev/seed/pictures";
import { DEMO_USERS, seedDemo, signUpCrew } from "~/dev/seed/seedDemo";
import { DEV_DIRECTORY } from "~/scripts/paths";
import {
  getFreePort,
  isPortFree,
  spawnExpo,
  stopProcess,
  waitUntilHealthy,
} from "~/scripts/processes";
import {
  DATABASE_URL,
  getLocalEnvironment,
  prepareStorage,
  spawnApi,
  spawnCelery,
  spawnSmtpServer,
  type Environment,
  type Mail,
} from "~/scripts/serverCommands";

const DATA_DIRECTORY = path.join(DEV_DIRECTORY, ".data");
const API_PORT = Number(process.env.API_PORT ?? 8000);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
// Detached, so that each process gets one signal on Ctrl-C: from stopProcesses, not the terminal.
const SPAWN_OPTIONS: SpawnOptions = { stdio: ["ignore", "inherit", "inherit"], detached: true };

const children: ChildProcess[] = [];
let isStopping = false;

async function stopProcesses(errorMessage?: string): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  if (errorMessage) {
    console.error(errorMessage);
  }
  await Promise.all(children.map(stopProcess));
  process.exit(errorMessage ? 1 : 0);
}

/** Registers `child`, so that everything stops when it exits. */
function superviseProcess(name: string, child: ChildProcess): ChildProcess {
  children.push(child);
  child.on(
    "exit",
    (code) => void stopProcesses(code ? `${name} exited with code ${code}.` : undefined),
  );
  return child;
}

async function requireFreePort(port: number, settingName: string): Promise<void> {
  if (!(await isPortFree(port))) {
    throw new Error(`Port ${port} is in use: stop its process or set ${settingName}.`);
  }
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((info) => info?.family === "IPv4" && !info.internal)?.address ?? "localhost"
  );
}

function readOrCreateSecretKey(): string {
  const keyPath = path.join(DATA_DIRECTORY, "secret-key");
  if (!existsSync(keyPath)) {
    writeFileSync(keyPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(keyPath, "utf8");
}

function getEnvironment(smtpPort: number): Environment {
  return {
    ...getLocalEnvironment(smtpPort),
    DATABASE_URL,
    REDIS_KEY_PREFIX: "pullsheet_dev",
    SECRET_KEY: readOrCreateSecretKey(),
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, "media"),
    PUBLIC_URL: `http://${getLanAddress()}:${API_PORT}`,
  };
}

function startMailPrinter(smtpPort: number): void {
  const smtpServer = spawnSmtpServer(smtpPort, {
    ...SPAWN_OPTIONS,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const { stdout } = superviseProcess("The SMTP server", smtpServer);
  createInterface(stdout as NodeJS.ReadableStream).on("line", (line) => {
    const { to, subject, text }: Mail = JSON.parse(line);
    console.log(`\nMail to ${to}: ${subject}\n${text}`);
  });
}

async function seedDemoIfAbsent(apiUrl: string, getPicture: PictureSource): Promise<void> {
  const crew = await signUpCrew(apiUrl).catch((error: Error) => {
    if (error.message.includes("email_taken")) {
      return null;
    }
    throw error;
  });
  if (crew) {
    console.log("Seeding the demo production...");
    await seedDemo(crew, { getPicture });
  }
}

function printSummary(publicUrl: string | undefined): void {
  console.log(`\nAPI: ${publicUrl}\nBrowser preview: http://localhost:${METRO_PORT}`);
  console.log(`Demo logins, password ${DEMO_PASSWORD}:`);
  Object.values(DEMO_USERS).forEach(({ email, displayName }) =>
    console.log(`  ${email} (${displayName})`),
  );
  console.log();
}

async function startProcesses(): Promise<void> {
  const { values: options } = parseArgs({ options: { photos: { type: "string" } } });
  const getPicture = options.photos ? createDirectorySource(options.photos) : renderPicture;
  await requireFreePort(API_PORT, "API_PORT");
  await requireFreePort(METRO_PORT, "METRO_PORT");
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const smtpPort = await getFreePort();
  const environment = getEnvironment(smtpPort);
  await prepareStorage(environment);

  const address = { host: "0.0.0.0", port: API_PORT };
  const reloadArguments = ["--reload", "--reload-dir", "pullsheet"];
  const api = superviseProcess(
    "The API",
    spawnApi(address, environment, SPAWN_OPTIONS, reloadArguments),
  );
  superviseProcess(
    "The worker",
    spawnCelery(["worker", "--pool", "solo"], environment, SPAWN_OPTIONS),
  );
  const beatArguments = ["beat", "--schedule", path.join(DATA_DIRECTORY, "schedule")];
  superviseProcess("The scheduler", spawnCelery(beatArguments, environment, SPAWN_OPTIONS));
  startMailPrinter(smtpPort);

  const apiUrl = `http://127.0.0.1:${API_PORT}`;
  await waitUntilHealthy(`${apiUrl}/health`, api);
  await seedDemoIfAbsent(apiUrl, getPicture);
  printSummary(environment.PUBLIC_URL);

  const env = { ...process.env, EXPO_PUBLIC_DEV_API_PORT: String(API_PORT) };
  const metroArguments = ["start", "--go", "--port", String(METRO_PORT)];
  superviseProcess(
    "Metro",
    spawnExpo(metroArguments, { cwd: DEV_DIRECTORY, stdio: "inherit", env }),
  );
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, () => void stopProcesses());
}
startProcesses().catch((error: Error) => stopProcesses(error.message));
