import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import sirv from "sirv";

import { DEV_DIRECTORY } from "~/scripts/paths";
import { spawnExpo, waitForSuccess } from "~/scripts/processes";

export interface WebPreview {
  url: string;
  stop(): Promise<void>;
}

/** Writes the production web bundle of the dev entry to `outputDirectory`. */
export function exportWebPreview(outputDirectory: string): Promise<void> {
  const command = ["export", "--platform", "web", "--output-dir", path.resolve(outputDirectory)];
  return waitForSuccess(spawnExpo(command, { cwd: DEV_DIRECTORY }));
}

/** Serves a new export on a free port, or the one in WEB_EXPORT_DIRECTORY if that is set. */
export async function startWebPreview(): Promise<WebPreview> {
  const existingExport = process.env.WEB_EXPORT_DIRECTORY;
  const directory = existingExport ?? mkdtempSync(path.join(tmpdir(), "pullsheet-web-"));
  if (!existingExport) {
    await exportWebPreview(directory);
  }
  const server = createServer(sirv(directory, { single: true, dotfiles: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      server.close().closeAllConnections();
      if (!existingExport) {
        rmSync(directory, { recursive: true, force: true });
      }
    },
  };
}
