import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/tokens";
import { i18n } from "../../lib/i18n";
import { queryClient } from "../../lib/queryClient";
import { store } from "../../store";
import { queriesSaved } from "../../store/savedQueries";
import { EmptyNotice } from "../ui";

export default function CrashScreen({ retry }) {
  // A saved answer from an older version of the server would crash the screen again.
  function startAfresh() {
    queryClient.clear();
    store.dispatch(queriesSaved([]));
    retry();
  }
  return (
    <View style={styles.screen}>
      <EmptyNotice
        icon={CircleAlert}
        tone="failed"
        title={i18n.t("errors.crash")}
        action={{ label: i18n.t("retry"), onPress: startAfresh }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.page },
});
