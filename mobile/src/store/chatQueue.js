import { createSlice } from "@reduxjs/toolkit";
import { sessionEnded } from "./session";

/** Unsent messages, by the id of the user who wrote them. */
const chatQueue = createSlice({
  name: "chatQueue",
  initialState: {},
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state, { payload: { userId, byChoice } }) => {
      if (byChoice) delete state[userId];
    }),
});

export default chatQueue.reducer;
