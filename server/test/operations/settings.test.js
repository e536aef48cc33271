import assert from "node:assert/strict";
import { resolve } from "node:path";
import { test } from "node:test";
import { demoSettings } from "../../src/cli/demo.js";
import { readSettings } from "../../src/platform/settings.js";

test("with nothing set, it serves loopback from the embedded database with limits on", () => {
  const { port, host, databaseUrl, rateLimits, gateway, trustProxy, demo } = readSettings({
    PORT: "",
  });
  assert.deepEqual(
    { port, host, databaseUrl, rateLimits, gateway, trustProxy, demo },
    {
      port: 3000,
      host: "127.0.0.1",
      databaseUrl: undefined,
      rateLimits: true,
      gateway: "test",
      trustProxy: false,
      demo: false,
    },
  );
});

test("beyond loopback a gateway must be chosen by name", () => {
  for (const HOST of ["0.0.0.0", "::", "127.example.com"]) {
    assert.throws(() => readSettings({ HOST }), /PAYMENT_GATEWAY/);
  }
  assert.equal(readSettings({ HOST: "0.0.0.0", PAYMENT_GATEWAY: "test" }).gateway, "test");
  assert.equal(readSettings({ PAYMENT_GATEWAY: "./bank.js" }).gateway, resolve("bank.js"));
});

test("a bad setting is named, and its value is not repeated", () => {
  const mistakes = {
    PORT: "70000",
    DATABASE_URL: "mysql://root:hunter2@localhost/app",
    SMTP_URL: "hunter2",
    RATE_LIMITS: "false",
    TRUST_PROXY: "true",
    OIDC_PROVIDERS: '[{"clientSecret": "hunter2"',
  };
  for (const [name, value] of Object.entries(mistakes)) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(name) && !message.includes("hunter2"),
    );
  }
});

test("the demo ignores the database, mail and gateway settings, and has its own folder", () => {
  const settings = demoSettings({
    DATA_DIR: "place",
    HOST: "0.0.0.0",
    DATABASE_URL: "postgres://localhost/real",
    SMTP_URL: "smtp://localhost",
    PAYMENT_GATEWAY: "./bank.js",
  });
  assert.equal(settings.databaseUrl, undefined);
  assert.equal(settings.smtpUrl, undefined);
  assert.equal(settings.gateway, "test");
  assert.equal(settings.dataDir, resolve("place/demo"));
});
