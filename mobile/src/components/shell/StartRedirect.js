import { Redirect } from "expo-router";
import { useSelector } from "react-redux";
import { selectStage } from "../../store/session";

const FIRST_SCREENS = { signedOut: "/welcome", onboarding: "/onboarding", ready: "/home" };

export default function StartRedirect() {
  return <Redirect href={FIRST_SCREENS[useSelector(selectStage)]} />;
}
