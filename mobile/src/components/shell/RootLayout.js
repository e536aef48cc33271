import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { fontFiles } from "../../constants/fontFiles";
import { startUp } from "../../lib/startUp";
import AppProviders from "./AppProviders";
import RootStack from "./RootStack";

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const [hasStarted, setStarted] = useState(false);
  const isReady = hasStarted && (hasFonts || Boolean(fontError));

  useEffect(() => {
    startUp().then(() => setStarted(true));
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
