import { useDrawerStatus } from "@react-navigation/drawer";
import { StyleSheet, View } from "react-native";

/** What lies under the drawer. It takes no keyboard focus while the drawer is open. */
export default function DrawerScene({ children }) {
  return (
    <View inert={useDrawerStatus() === "open"} style={styles.scene}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
