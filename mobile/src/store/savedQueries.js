import { createSlice } from "@reduxjs/toolkit";
import { sessionEnded } from "./session";

/** A read-only copy of recent server answers, for starting without a connection. */
const savedQueries = createSlice({
  name: "savedQueries",
  initialState: [],
  reducers: { queriesSaved: (_state, { payload: queries }) => queries },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => []),
});

export const { queriesSaved } = savedQueries.actions;

export default savedQueries.reducer;
