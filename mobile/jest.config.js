const path = require("node:path");

const inNodeModules = (file) => path.join(__dirname, "../node_modules", file);

const UNCOMPILED = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "react-redux",
  "@reduxjs",
  "immer",
  "@shopify/flash-list",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/**/*.test.js"],
  setupFiles: ["<rootDir>/test/support/hermes.js", "<rootDir>/test/support/device.js"],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join("|")})`],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$": inNodeModules("lucide-react-native/dist/cjs/icons/$1.js"),
    // Jest has no XMLHttpRequest, so requests reach the server through Node's own client.
    "^axios$": inNodeModules("axios/dist/node/axios.cjs"),
  },
});

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/test/support/startServer.js",
  globalTeardown: "<rootDir>/test/support/stopServer.js",
  testTimeout: 600_000,
};
