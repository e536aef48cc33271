import { useLinkingURL } from "expo-linking";
import { useEffect } from "react";
import { useSelector, useStore } from "react-redux";
import { openScreen } from "../lib/navigation";
import { resumePathChanged, selectStage } from "../store/session";

const SHARED_LINK = /\/(?:invite|act)\/[\w-]+/;

/** Notes an invitation or profile link that was opened before the user could see it. */
export function useRememberLink() {
  const store = useStore();
  const path = useLinkingURL()?.match(SHARED_LINK)?.[0];
  useEffect(() => {
    if (path && selectStage(store.getState()) !== "ready") store.dispatch(resumePathChanged(path));
  }, [path, store]);
}

export function useResumeLink() {
  const { dispatch } = useStore();
  const path = useSelector((state) => state.session.resumePath);
  useEffect(() => {
    if (!path) return;
    dispatch(resumePathChanged(null));
    openScreen(path);
  }, [path, dispatch]);
}
