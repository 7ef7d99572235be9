import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

const WORKER_PATH = "/node_modules/expo-sqlite/web/worker";

/** Loads the configuration in a Node process, since Metro does not run under the phone presets. */
function rewriteRequestUrl(url: string): { rewrittenUrl: string; servedDirectories: string[] } {
  const script = `
    const { server, projectRoot, watchFolders } = require("./metro.config.js");
    console.log(JSON.stringify({
      rewrittenUrl: server.rewriteRequestUrl(process.argv[1]),
      servedDirectories: [projectRoot, ...watchFolders],
    }));`;
  const options = { cwd: __dirname, encoding: "utf8" } as const;
  return JSON.parse(execFileSync(process.execPath, ["--eval", script, url], options));
}

it("serves expo-sqlite's worker from the directory that contains it", () => {
  const { rewrittenUrl, servedDirectories } = rewriteRequestUrl(`${WORKER_PATH}.bundle`);

  const [, index, modulePath] = /^\/\[metro-watchFolders\]\/(\d+)(.*)\.bundle$/.exec(rewrittenUrl)!;
  expect(existsSync(path.join(servedDirectories[Number(index)]!, `${modulePath}.ts`))).toBe(true);
});

it("keeps Expo's own rewrite of the entry URL", () => {
  const { rewrittenUrl } = rewriteRequestUrl("/.expo/.virtual-metro-entry.bundle?platform=ios");

  expect(rewrittenUrl).toMatch(/^\/index(\.ts)?\.bundle\?platform=ios/);
});
