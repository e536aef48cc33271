import { useState } from "react";
import { RefreshControl } from "react-native";
import { colors } from "../constants/tokens";
import { refreshQueries } from "../lib/queryClient";

export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await refreshQueries();
    setRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      colors={[colors.accent]}
      tintColor={colors.accent}
    />
  );
}
