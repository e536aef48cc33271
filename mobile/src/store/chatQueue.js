import { createSlice } from "@reduxjs/toolkit";
import { sessionEnded } from "./session";

const NONE = [];

/** Unsent messages, oldest first, by the id of the user who wrote them. */
const chatQueue = createSlice({
  name: "chatQueue",
  initialState: {},
  reducers: {
    messageQueued(state, { payload: message }) {
      (state[message.senderId] ??= []).push(message);
    },
    queuedMessageChanged(state, { payload: changed }) {
      const queued = state[changed.senderId]?.find(
        ({ clientTempId }) => clientTempId === changed.clientTempId,
      );
      if (queued) Object.assign(queued, changed);
    },
    messageDequeued(state, { payload: { senderId, clientTempId } }) {
      state[senderId] &&= state[senderId].filter((queued) => queued.clientTempId !== clientTempId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state, { payload: { userId, byChoice } }) => {
      if (byChoice) delete state[userId];
    }),
});

export const { messageQueued, queuedMessageChanged, messageDequeued } = chatQueue.actions;

export const selectQueue = (state) => state.chatQueue[state.session.user?.id] ?? NONE;

export default chatQueue.reducer;
