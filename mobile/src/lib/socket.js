import { onlineManager } from "@tanstack/react-query";
import { io } from "socket.io-client";
import { freshAccessToken, renewAccessToken } from "./accessToken";
import { serverAddress } from "./serverAddress";
import { readTokens } from "./tokenStore";

const RETRY_MS = 2000;

export const socket = io(serverAddress, { transports: ["websocket"], autoConnect: false });

// Browsers cannot set the header, so the token also goes in the handshake's payload.
function presentToken() {
  const token = readTokens()?.token;
  socket.auth = { token };
  socket.io.opts.extraHeaders = { Authorization: `Bearer ${token}` };
}

socket.io.on("reconnect_attempt", presentToken);

/** Keeps the socket connected until the returned function is called. */
export function keepSocketOpen() {
  let isWanted = true;
  let timer;

  async function open(obtainToken) {
    clearTimeout(timer);
    try {
      await obtainToken();
      if (!isWanted) return;
      presentToken();
      socket.connect();
    } catch {
      if (isWanted) timer = setTimeout(open, RETRY_MS, obtainToken);
    }
  }

  // Socket.IO retries a lost connection by itself, but not one that the server refused or ended.
  function reopenIfRefused() {
    if (!socket.active && isWanted) timer = setTimeout(open, RETRY_MS, renewAccessToken);
  }

  const followNetwork = (isOnline) => {
    socket.disconnect();
    clearTimeout(timer);
    if (isOnline) open(freshAccessToken);
  };

  socket.on("connect_error", reopenIfRefused).on("disconnect", reopenIfRefused);
  const stopFollowing = onlineManager.subscribe(followNetwork);
  followNetwork(onlineManager.isOnline());

  return () => {
    isWanted = false;
    stopFollowing();
    socket.off("connect_error", reopenIfRefused).off("disconnect", reopenIfRefused);
    followNetwork(false);
    socket.sendBuffer = [];
  };
}
