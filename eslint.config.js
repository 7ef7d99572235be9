const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TOOLING_DIRECTORIES = ["dev", "e2e", "tests", "scripts", "benchmarks"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "e2e/**", "tests/**"];

/** For each directory, the directories above it, which it must not import. */
const HIGHER_LAYERS = {
  app: [],
  components: ["app"],
  hooks: ["app", "components"],
  sync: ["app", "components", "hooks"],
  api: ["app", "components", "hooks", "sync"],
  services: ["app", "components", "hooks", "sync", "api"],
  utils: ["app", "components", "hooks", "sync"],
  constants: ["app", "components", "hooks", "sync"],
  types: ["app", "components", "hooks"],
};

const layerConfigs = Object.entries(HIGHER_LAYERS).map(([directory, higherLayers]) => ({
  files: [`${directory}/**`],
  ignores: TEST_FILES,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        paths: ["sync", "api"].includes(directory) ? ["react", "react-native"] : [],
        patterns: [
          { group: ["../*"], message: "Import through the ~/ alias." },
          {
            group: [...higherLayers, ...TOOLING_DIRECTORIES].map((name) => `~/${name}/*`),
            message: "Imports point one way: app -> components -> hooks -> sync -> api, services.",
          },
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  globalIgnores(["build", "server", "**/.expo", "**/ios", "**/android", "api/schema.ts"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  ...layerConfigs,
]);
