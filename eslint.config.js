import js from "@eslint/js";
import importX from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const forbidImports = (...group) => ({
  "no-restricted-imports": ["error", { patterns: [{ group }] }],
});

export default [
  { ignores: ["**/dist/", "**/.expo/", ".data/", "test-results/", "playwright-report/"] },
  js.configs.recommended,
  {
    plugins: { "import-x": importX },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-duplicates": "error",
    },
  },
  { ignores: ["domain/src/**", "mobile/src/**"], languageOptions: { globals: globals.node } },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  { files: ["domain/**"], rules: forbidImports("**/server/**", "**/mobile/**") },
  { files: ["server/**"], rules: forbidImports("**/mobile/**") },
  {
    files: ["mobile/**"],
    plugins: { react, "react-hooks": reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals["shared-node-browser"],
        ...globals.commonjs,
        __DEV__: "readonly",
        process: "readonly",
        requestAnimationFrame: "readonly",
      },
    },
    settings: { react: { version: "19" } },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
    },
  },
  { files: ["mobile/src/**"], rules: forbidImports("**/server/**") },
  { files: ["mobile/**/*.web.js"], languageOptions: { globals: globals.browser } },
  { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
];
