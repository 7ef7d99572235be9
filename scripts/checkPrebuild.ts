/** Generates both native projects in a temporary directory and checks their configuration. */
import assert from "node:assert/strict";
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { ROOT_DIRECTORY } from "~/scripts/paths";
import { spawnExpo, waitForSuccess } from "~/scripts/processes";

const PROJECT_FILES = ["package.json", "app.json", "app.config.ts", "assets"];

function readProjectFile(directory: string, pattern: string): string {
  const [filePath] = globSync(path.join(directory, pattern));
  assert.ok(filePath, `The prebuild wrote no ${pattern}`);
  return readFileSync(filePath, "utf8");
}

function checkIosProject(directory: string): void {
  const appInfo = readProjectFile(directory, "ios/Pullsheet/Info.plist");
  assert.match(appInfo, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>pullsheet</);
  assert.match(appInfo, /NSCameraUsageDescription<\/key>\s*<string>Pullsheet uses the camera/);
  assert.match(appInfo, /NSPhotoLibraryUsageDescription<\/key>\s*<string>Pullsheet adds the/);
  assert.doesNotMatch(appInfo, /NSMicrophoneUsageDescription/);

  const extensionInfo = readProjectFile(directory, "ios/ShareExtension/*Info.plist");
  assert.match(extensionInfo, /com\.apple\.share-services/);
  assert.match(extensionInfo, /NSExtensionActivationSupportsImageWithMaxCount/);
  const xcodeProject = readProjectFile(directory, "ios/*.xcodeproj/project.pbxproj");
  assert.match(xcodeProject, /com\.apple\.product-type\.app-extension/);
}

function checkAndroidProject(directory: string): void {
  const manifest = readProjectFile(directory, "android/app/src/main/AndroidManifest.xml");
  assert.match(manifest, /android:scheme="pullsheet"/);
  assert.match(manifest, /android\.permission\.CAMERA/);
  assert.match(manifest, /action\.SEND"\/>\s*<data android:mimeType="image\/\*"/);
  assert.match(manifest, /action\.SEND_MULTIPLE"\/>\s*<data android:mimeType="image\/\*"/);
  // A library's manifest may request the microphone, so the app's manifest must remove it.
  assert.match(manifest, /android\.permission\.RECORD_AUDIO" tools:node="remove"/);
}

async function checkPrebuild(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), "pullsheet-prebuild-"));
  try {
    for (const name of PROJECT_FILES) {
      cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"));
    const env = { ...process.env, EXPO_PUBLIC_API_URL: "https://pullsheet.example.com" };
    await waitForSuccess(spawnExpo(["prebuild", "--no-install"], { cwd: directory, env }));
    checkIosProject(directory);
    checkAndroidProject(directory);
    console.log("Both native projects have the expected links, share targets and permissions.");
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

void checkPrebuild();
