import { existsSync } from "node:fs";
import { extname, join } from "node:path";
import fastifyStatic from "@fastify/static";

// Acts link to pictures and recordings anywhere. Plain http stays usable on a local network.
const CONTENT_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob: https: http:",
  "media-src 'self' blob: https: http:",
  "font-src 'self' data:",
  "connect-src 'self' data: blob:",
  "frame-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join("; ");

const NAMED_BY_CONTENT = /^\/(_expo\/static|assets)\//;

/** Adds `reply.sendAppShell()`: the built file that was asked for, or else the app's page. */
export function registerWebApp(app, { webAppDir }) {
  if (!existsSync(join(webAppDir, "index.html"))) return;

  app.register(fastifyStatic, {
    root: webAppDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  app.decorateReply("sendAppShell", function sendAppShell() {
    const { pathname } = new URL(`http://app${this.request.url}`);
    const isFile = extname(pathname) !== "" && existsSync(join(webAppDir, pathname));
    const isPermanent = NAMED_BY_CONTENT.test(pathname);
    if (isPermanent && !isFile) return this.code(404).send();
    return this.header("content-security-policy", CONTENT_POLICY)
      .header("cache-control", isPermanent ? "public, max-age=31536000, immutable" : "no-cache")
      .header("vary", "accept-encoding")
      .sendFile(isFile ? pathname : "/index.html");
  });
}
