import { useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import { currentMenu, currentQuestion, currentToast } from "../../lib/overlays";
import { createSignal, useSignal } from "../../lib/signal";
import ConfirmDialog from "./ConfirmDialog";
import OverflowMenu from "./OverflowMenu";
import Toast from "./Toast";

const openSheets = createSignal([]);

/** A sheet is a native window above the app, so overlays are drawn by whichever is in front. */
export default function OverlayHost({ isRoot = false, children }) {
  const id = useId();
  const isInFront = useSignal(openSheets).at(-1) === (isRoot ? undefined : id);
  const toast = useSignal(currentToast);
  const question = useSignal(currentQuestion);
  const menu = useSignal(currentMenu);
  const isCovered = !isInFront || Boolean(question || menu);

  useEffect(() => {
    if (isRoot) return undefined;
    openSheets.set([...openSheets.get(), id]);
    return () => openSheets.set(openSheets.get().filter((other) => other !== id));
  }, [id, isRoot]);

  return (
    <>
      <View collapsable={false} style={styles.content} aria-hidden={isCovered} inert={isCovered}>
        {children}
      </View>
      {isInFront && menu ? <OverflowMenu items={menu} /> : null}
      {isInFront && question ? <ConfirmDialog {...question} /> : null}
      {isInFront && toast ? <Toast {...toast} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
