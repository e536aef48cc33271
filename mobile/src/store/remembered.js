import { createSlice } from "@reduxjs/toolkit";
import { sessionEnded } from "./session";

const remembered = createSlice({
  name: "remembered",
  initialState: {},
  reducers: {
    valueRemembered(state, { payload: { userId, key, value } }) {
      state[userId] = { ...state[userId], [key]: value };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state, { payload: { userId, byChoice } }) => {
      if (byChoice) delete state[userId];
    }),
});

export const { valueRemembered } = remembered.actions;

export default remembered.reducer;
