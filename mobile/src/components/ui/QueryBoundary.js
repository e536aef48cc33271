import { StyleSheet, View } from "react-native";
import { queryClient } from "../../lib/queryClient";
import DetailSkeleton from "../skeletons/DetailSkeleton";
import ErrorNotice from "./ErrorNotice";
import SlowNotice from "./SlowNotice";

/** Saved data outlives a failed refresh, unless the server said that it is no longer the user's. */
export const hasContent = ({ data, error }) =>
  data !== undefined && error?.status !== 403 && error?.status !== 404;

export const didNotLoad = (query) => !hasContent(query) && (query.isError || query.isPaused);

/** A screen's queries tend to fail together, so one retry serves them all. */
async function startOver() {
  await queryClient.cancelQueries({ fetchStatus: "fetching" });
  await queryClient.refetchQueries({ type: "active" });
}

export default function QueryBoundary({ query, skeleton = <DetailSkeleton />, compact, children }) {
  if (hasContent(query)) return children(query.data);
  if (didNotLoad(query)) {
    return <ErrorNotice error={query.error} onRetry={startOver} compact={compact} />;
  }
  return (
    <View style={styles.layers}>
      <View style={styles.layer}>{skeleton}</View>
      <View style={[styles.layer, styles.over]}>
        <SlowNotice onRetry={startOver} />
      </View>
    </View>
  );
}

// The notice covers the skeleton, so that nothing moves when it appears.
const styles = StyleSheet.create({
  layers: { flexDirection: "row", alignItems: "flex-start" },
  layer: { width: "100%" },
  over: { marginLeft: "-100%" },
});
