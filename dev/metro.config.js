const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.blockList = [config.resolver.blockList, /[/\\]\.venv[/\\]/].flat();
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// A browser drops the "../" from the URL of expo-sqlite's worker bundle. Metro serves the root
// directory as its second watch folder, after this project.
const rewriteExpoUrl = config.server.rewriteRequestUrl;
config.server.rewriteRequestUrl = (url) =>
  rewriteExpoUrl(
    url.replace("/node_modules/expo-sqlite/web/worker.bundle", "/[metro-watchFolders]/1$&"),
  );

module.exports = config;
