import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";

const BUILT_WEB_APP = fileURLToPath(new URL("../../../mobile/dist", import.meta.url));
const LOG_LEVELS = ["silent", "fatal", "error", "warn", "info", "debug", "trace"];

/** A mistake that the operator can put right: shown as one line, with no stack. */
export class OperatorError extends Error {}

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const address = (...schemes) =>
  z.string().refine((text) => schemes.includes(URL.parse(text)?.protocol.slice(0, -1)), {
    error: `must be an address that starts with ${schemes.map((s) => `${s}://`).join(" or ")}`,
  });

const json = z.string().transform((text, context) => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("must be valid JSON");
    return z.NEVER;
  }
});

const oidcProvider = z.object({
  id: z.string().regex(/^[a-z0-9-]+$/, "must be lower-case letters, digits and dashes"),
  name: z.string().min(1),
  issuer: address("https", "http"),
  clientId: z.string().min(1),
  clientSecret: z.string().min(1),
});

const proxyRange = z.union(
  [z.enum(["loopback", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  {
    error: "must list the proxies' addresses or ranges, such as loopback or 10.0.0.0/8",
  },
);

const environment = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: address("postgres", "postgresql").optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 500).default(10),
  RATE_LIMITS: z.enum(["on", "off"], { error: "must be on or off" }).default("on"),
  PAYMENT_GATEWAY: z.string().optional(),
  PUBLIC_URL: address("https", "http").optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyRange))
    .default(false),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, { error: `must be one of ${LOG_LEVELS.join(", ")}` })
    .default("info"),
  SMTP_URL: address("smtp", "smtps").optional(),
  MAIL_FROM: z.string().default("Talent Booking <no-reply@localhost>"),
  OIDC_PROVIDERS: json.pipe(z.array(oidcProvider)).default([]),
  WEB_APP_DIR: z.string().default(BUILT_WEB_APP),
});

export const isLoopback = (host) => /^(localhost|::1|127(\.\d{1,3}){3})$/.test(host);

function chooseGateway({ PAYMENT_GATEWAY, HOST }) {
  if (!PAYMENT_GATEWAY) return isLoopback(HOST) ? "test" : undefined;
  return PAYMENT_GATEWAY === "test" ? "test" : resolve(PAYMENT_GATEWAY);
}

/** Problems name the variable and never repeat its value, which may hold a password. */
export function readSettings(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ""));
  const { data, error } = environment.safeParse(given);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
    throw new OperatorError(problems.join("\n"));
  }
  const gateway = chooseGateway(data);
  if (!gateway) {
    throw new OperatorError(
      "PAYMENT_GATEWAY: must be set when HOST is not a loopback address. " +
        'Give the path of a gateway module, or "test" for payments that move no money.',
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    rateLimits: data.RATE_LIMITS === "on",
    gateway,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ""),
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    oidcProviders: data.OIDC_PROVIDERS,
    webAppDir: resolve(data.WEB_APP_DIR),
    demo: false,
  };
}
