const prettierConfig = require("eslint-config-prettier");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const { defineConfig, globalIgnores } = require("eslint/config");

const phoneRules = require("./eslint.phone-rules");

const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];

/** Forbids files in `src/<layer>` to import from the listed `src/` directories. */
function forbidImports(layer, directories) {
  return { target: `./src/${layer}`, from: directories.map((name) => `./src/${name}`) };
}

const VIEW_LAYERS = ["app", "components", "hooks"];

const importZones = [
  { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./e2e", "./bench", "./server"] },
  { target: "./src/!(device)/**", from: "./src/device/native" },
  { target: "./src/*", from: "./src/device/native" },
  forbidImports("domain", [...VIEW_LAYERS, "auth", "db", "device", "i18n", "state", "sync"]),
  forbidImports("db", [...VIEW_LAYERS, "auth", "state", "sync"]),
  forbidImports("api", [...VIEW_LAYERS, "auth", "db", "sync"]),
  forbidImports("state", [...VIEW_LAYERS, "auth", "sync"]),
  forbidImports("sync", [...VIEW_LAYERS, "auth"]),
  forbidImports("auth", VIEW_LAYERS),
  forbidImports("hooks", ["app", "components"]),
  forbidImports("components", ["app"]),
  forbidImports("components/ui", ["auth", "db", "sync"]),
];

module.exports = defineConfig([
  globalIgnores([
    "server",
    "**/dist",
    "**/.expo",
    "dev/.data",
    "ios",
    "android",
    "src/api/schema.d.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.{ts,tsx}"],
    languageOptions: {
      parserOptions: { project: "./tsconfig.eslint.json", tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      // TypeScript checks these, and the plugin would parse every dependency again.
      "import/default": "off",
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["src/**/*.{ts,tsx}", "index.ts"],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      ...phoneRules,
      "i18next/no-literal-string": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
    },
  },
  {
    // These layers also run in plain Node, in the simulation and the benchmarks.
    files: ["src/{api,auth,db,domain,state,sync}/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native*", "expo*", "@expo/*"] },
      ],
    },
  },
  {
    files: ["**/*.{js,cjs,mjs}"],
    languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } },
  },
  {
    // The peers have their own lock file, and a normal install leaves them out.
    files: ["bench/peers/**"],
    rules: { "import/no-unresolved": "off" },
  },
]);
