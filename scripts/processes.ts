import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import { ROOT_DIRECTORY } from "~/scripts/paths";

const STOP_TIMEOUT_MS = 5000;
const HEALTH_TIMEOUT_MS = 120_000;
const HEALTH_CHECK_INTERVAL_MS = 100;

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Sends SIGTERM, then SIGKILL after `STOP_TIMEOUT_MS`, and resolves when `child` has exited. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) {
    return;
  }
  const killTimer = setTimeout(() => child.kill("SIGKILL"), STOP_TIMEOUT_MS);
  child.kill("SIGTERM");
  await once(child, "exit");
  clearTimeout(killTimer);
}

/** Resolves when `child`, whose output is piped, succeeds. Otherwise rejects with its output. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  let output = "";
  child.stdout?.on("data", (chunk) => (output += chunk));
  child.stderr?.on("data", (chunk) => (output += chunk));
  const [exitCode] = await once(child, "close");
  if (exitCode !== 0) {
    throw new Error(output.trim() || `${child.spawnargs.join(" ")} exited with ${exitCode}`);
  }
}

export function spawnExpo(commandArguments: string[], options: SpawnOptions): ChildProcess {
  const cliPath = require.resolve("expo/bin/cli", { paths: [ROOT_DIRECTORY] });
  return spawn(process.execPath, [cliPath, ...commandArguments], {
    ...options,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env, ...options.env },
  });
}

export async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, "127.0.0.1");
  try {
    await once(server, "listening");
  } catch {
    return false;
  }
  await once(server.close(), "close");
  return true;
}

/** Returns a port below the ephemeral range, which the system cannot assign before it is bound. */
export async function getFreePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  return (await isPortFree(port)) ? port : getFreePort();
}

/** Resolves when `url` returns 2xx. Rejects if `child`, which serves it, exits first. */
export async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + HEALTH_TIMEOUT_MS;
  while (!hasExited(child) && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(HEALTH_CHECK_INTERVAL_MS);
  }
  throw new Error(`${url} returned no 2xx status; exit code of its process: ${child.exitCode}`);
}
