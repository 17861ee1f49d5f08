const { availableParallelism } = require("node:os");

const EXPO_PACKAGES = "react-native|@react-native|expo|@expo|standard-navigation|@rneui|@gorhom";
const ESM_PACKAGES = "supercluster|kdbush|flatbush|flatqueue|tinyqueue|cheap-ruler|pbf";

const sharedSettings = {
  transformIgnorePatterns: [`/node_modules/(?!(${EXPO_PACKAGES}|${ESM_PACKAGES}))`],
  modulePathIgnorePatterns: ["<rootDir>/.cache"],
};

function createPhoneProject(platform) {
  return {
    ...sharedSettings,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{packages/app,packages/map,tests/app}/**/*.test.{ts,tsx}"],
    // Tests talk to local HTTP servers, which needs the Node build of axios.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
    setupFilesAfterEnv: ["<rootDir>/tests/app/support/setup.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, and each further worker compiles the same modules again.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      ...sharedSettings,
      displayName: "node",
      testEnvironment: "<rootDir>/tests/app/support/timeZoneEnvironment.js",
      testMatch: ["<rootDir>/{packages/shared,dev}/**/*.test.ts"],
    },
    createPhoneProject("ios"),
    {
      ...createPhoneProject("android"),
      // These test services, which render nothing and are the same code on both platforms.
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/tests/app/.*\\.test\\.ts$"],
    },
  ],
};
