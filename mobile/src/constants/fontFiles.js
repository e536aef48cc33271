import { Chivo_700Bold } from "@expo-google-fonts/chivo/700Bold";
import { Chivo_900Black } from "@expo-google-fonts/chivo/900Black";
import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_600SemiBold } from "@expo-google-fonts/manrope/600SemiBold";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { Manrope_800ExtraBold } from "@expo-google-fonts/manrope/800ExtraBold";

export const fontFiles = {
  Chivo_700Bold,
  Chivo_900Black,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};
