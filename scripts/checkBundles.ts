/** Exports the iOS and Android Hermes bundles and fails if they contain development code. */
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";

import { BUILD_DIRECTORY, ROOT_DIRECTORY } from "~/scripts/paths";
import { spawnExpo, waitForSuccess } from "~/scripts/processes";

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, "bundles");
const PLATFORMS = ["ios", "android"];
const API_URL = "https://pullsheet.example.com";
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|tests|scripts|benchmarks)\//;

function checkBundle(platform: string): void {
  const [bundlePath] = globSync(path.join(OUTPUT_DIRECTORY, "**", platform, "*.hbc"));
  assert.ok(bundlePath, `The export has no Hermes bytecode for ${platform}`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const bundle = readFileSync(bundlePath);

  assert.ok(sources.includes("/app/App.tsx"), `The ${platform} source map lacks /app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains development code`,
  );
  assert.ok(bundle.includes(API_URL), `The ${platform} bundle lacks EXPO_PUBLIC_API_URL`);
  console.log(`${platform}: ${bundle.length} bytes, ${sources.length} modules, none from dev/`);
}

async function checkBundles(): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const command = [
    "export",
    ...platformArguments,
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ];
  const env = { ...process.env, EXPO_PUBLIC_API_URL: API_URL };
  await waitForSuccess(spawnExpo(command, { cwd: ROOT_DIRECTORY, env }));
  PLATFORMS.forEach(checkBundle);
}

void checkBundles();
