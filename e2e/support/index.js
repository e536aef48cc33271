export * from "./controls.js";
export * from "./fixtures.js";
