import { createSlice } from "@reduxjs/toolkit";

const session = createSlice({
  name: "session",
  initialState: { user: null, isSettingUp: false, resumePath: null },
  reducers: {
    userLoaded(state, { payload: user }) {
      state.user = user;
    },
    setUpStarted(state) {
      state.isSettingUp = true;
    },
    setUpFinished(state) {
      state.isSettingUp = false;
    },
    resumePathChanged(state, { payload: path }) {
      state.resumePath = path;
    },
    /** Payload: `{ userId, byChoice }`. `byChoice` is false when the server ended the session. */
    sessionEnded(state) {
      state.user = null;
      state.isSettingUp = false;
    },
  },
});

export const { userLoaded, setUpStarted, setUpFinished, resumePathChanged, sessionEnded } =
  session.actions;

export function selectStage({ session: { user, isSettingUp } }) {
  if (!user) return "signedOut";
  return user.role && !isSettingUp ? "ready" : "onboarding";
}

export default session.reducer;
