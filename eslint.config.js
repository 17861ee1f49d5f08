const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**"];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/generated/", "**/expo-env.d.ts", ".cache/"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "no-empty": "error",
      // TypeScript resolves imports. These rules repeat that work slowly, without package exports.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["packages/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        {
          object: "router",
          property: "push",
          message: "Use router.navigate: a double tap would push the screen twice.",
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            { name: "date-fns", message: "Import date-fns/NAME: Metro bundles the whole index." },
          ],
          patterns: [
            {
              regex: "(^|/)dev/|^@sassafras/(backend|fake-services|preview|sample|stand-ins)",
              message: "Code that ships must not import from dev/.",
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
]);
