import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { EVENTS_PER_MINUTE } from "../src/chat/sockets.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace({ env: { RATE_LIMITS: "on" } });

test("a user who floods is refused on every socket, and others are not", async () => {
  const [flooder, neighbour] = [await market.talent(), await market.talent()];
  const codeOf = async (socket) => (await socket.emitWithAck("message:send", {})).error.code;
  const socket = await market.connect(flooder);
  for (let sent = 0; sent < EVENTS_PER_MINUTE; sent++)
    assert.equal(await codeOf(socket), "invalid_input");
  assert.equal(await codeOf(await market.connect(flooder)), "too_fast");
  assert.equal(await codeOf(await market.connect(neighbour)), "invalid_input");
});

test("an oversized event ends the connection", async () => {
  const socket = await market.connect(await market.talent());
  socket.emit("message:send", { text: "x".repeat(100_000) });
  await once(socket, "disconnect");
  assert.equal(socket.connected, false);
});
