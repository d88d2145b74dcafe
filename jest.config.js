// Neither UTC nor a fixture facility's zone, so that a date taken in the device's zone fails a test.
process.env.TZ = "Asia/Tokyo";

const { transform } = require("jest-expo/jest-preset");

const shared = {
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test", "<rootDir>/bench"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  modulePathIgnorePatterns: ["<rootDir>/bench/peers", "<rootDir>/dev/dist", "<rootDir>/dev/.data"],
  setupFilesAfterEnv: ["<rootDir>/test/setup/console.ts"],
};

/** Packages that are published as ES modules or as uncompiled React Native source. */
const UNCOMPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nitro-core",
  "@shopify/flash-list",
  "@gorhom",
  "@noble",
  "uuid",
];

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  maxWorkers: "100%",
  // A worker keeps the React Native modules of every suite that it has run.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["**/__tests__/**/*.test.ts"],
      transform,
      transformIgnorePatterns: ["/node_modules/(?!@noble)"],
    },
    {
      ...shared,
      displayName: "components",
      preset: "jest-expo",
      // React Native's polyfills are read by timers that outlive a test file.
      testEnvironmentOptions: { globalsCleanup: "off" },
      testMatch: ["**/__tests__/**/*.test.tsx"],
      resolver: "react-native-reanimated/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
      setupFilesAfterEnv: [...shared.setupFilesAfterEnv, "<rootDir>/test/setup/components.ts"],
      transformIgnorePatterns: [
        `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
        "/node_modules/react-native-reanimated/plugin/",
        "/node_modules/@react-native/babel-preset/",
      ],
    },
  ],
};
