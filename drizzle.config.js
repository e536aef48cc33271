export default {
  dialect: "postgresql",
  schema: "./server/src/*/tables.js",
  out: "./server/migrations",
  casing: "snake_case",
};
