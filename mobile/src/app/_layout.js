import "../lib/zodSettings";

export { default } from "../components/shell/RootLayout";
export { default as ErrorBoundary } from "../components/shell/CrashScreen";
