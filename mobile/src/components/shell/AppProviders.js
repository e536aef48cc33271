import { ThemeProvider } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { Provider as StoreProvider } from "react-redux";
import { navigationTheme, paperTheme } from "../../constants/themes";
import { colors, sizes } from "../../constants/tokens";
import { queryClient } from "../../lib/queryClient";
import { store } from "../../store";
import OverlayHost from "../ui/OverlayHost";

export default function AppProviders({ children }) {
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="dark" />
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <KeyboardProvider>
            <PaperProvider theme={paperTheme}>
              <ThemeProvider value={navigationTheme}>
                <OverlayHost isRoot>
                  <View style={styles.column}>{children}</View>
                </OverlayHost>
              </ThemeProvider>
            </PaperProvider>
          </KeyboardProvider>
        </QueryClientProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.border },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: sizes.column,
    alignSelf: "center",
    overflow: "hidden",
  },
});
