const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "color",
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.ts?(x)"],
    modulePathIgnorePatterns: ["<rootDir>/build/", "<rootDir>/server/"],
    moduleNameMapper: { "^~/(.*)$": "<rootDir>/$1" },
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 30_000,
};
