import { nanoid } from "@reduxjs/toolkit";
import { Image } from "expo-image";
import { chatApi } from "../services/chatApi";
import { uploadApi } from "../services/uploadApi";
import { store } from "../store";
import {
  messageDequeued,
  messageQueued,
  queuedMessageChanged,
  selectQueue,
} from "../store/chatQueue";
import { i18n } from "./i18n";
import { cacheMessage } from "./messageCache";
import { showToast } from "./overlays";
import { socket } from "./socket";

const RETRY_MS = 3000;
const PASSING_FAULTS = ["too_fast", "server_fault", "not_signed_in"];

const signedInId = () => store.getState().session.user?.id;

const nextToSend = () => selectQueue(store.getState()).find(({ refusal }) => !refusal);

const change = ({ senderId, clientTempId }, changes) =>
  store.dispatch(queuedMessageChanged({ senderId, clientTempId, ...changes }));

function refuse(queued, error) {
  if (!error.code || PASSING_FAULTS.includes(error.code)) throw error;
  if (error.code !== "not_found") {
    return change(queued, { refusal: Object.values(error.fields ?? {})[0] ?? error.message });
  }
  // With the thread gone, there is no bubble left to say so.
  showToast(i18n.t("chat:threadLost"), { tone: "failed" });
  return store.dispatch(messageDequeued(queued));
}

async function uploadPhoto(queued) {
  // The system may clear the file while it waits, and that must not hold up the queue for ever.
  const isStillThere = await Image.loadAsync({ uri: queued.localUri }).catch(() => false);
  if (!isStillThere) return change(queued, { refusal: i18n.t("chat:photoGone") });
  if (queued.senderId !== signedInId()) return undefined;
  return uploadApi.photo(queued.localUri).then(
    ({ url }) => change(queued, { imageUrl: url }),
    (error) => refuse(queued, error),
  );
}

async function send(queued) {
  const { threadId, clientTempId, text, imageUrl } = queued;
  const answer = await chatApi.send({ threadId, clientTempId, text, imageUrl });
  if (answer.error) return refuse(queued, answer.error);
  if (queued.senderId === signedInId()) cacheMessage(answer);
  return store.dispatch(messageDequeued(queued));
}

let isFlushing = false;
let retryTimer;

/** Sends the signed-in user's queue in order, each message once the one before it is answered. */
export async function flushOutbox() {
  if (isFlushing) return;
  isFlushing = true;
  clearTimeout(retryTimer);
  try {
    for (let next = nextToSend(); next && socket.connected; next = nextToSend()) {
      await (next.localUri && !next.imageUrl ? uploadPhoto(next) : send(next));
    }
  } catch {
    retryTimer = setTimeout(flushOutbox, RETRY_MS);
  } finally {
    isFlushing = false;
  }
}

export function queueMessage({ threadId, text = "", localUri }) {
  const sentAt = new Date().toISOString();
  store.dispatch(
    messageQueued({
      threadId,
      text,
      localUri,
      sentAt,
      senderId: signedInId(),
      clientTempId: nanoid(),
    }),
  );
  flushOutbox();
}

export const discardMessage = (queued) => store.dispatch(messageDequeued(queued));

export function retryMessage(queued) {
  change(queued, { refusal: null });
  flushOutbox();
}
