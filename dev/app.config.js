const releaseConfig = require("../app.json").expo;

// Asset paths in app.json are relative to the repository root.
const config = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...config,
  platforms: [...config.platforms, "web"],
  web: { favicon: config.icon },
};
