import * as Haptics from "expo-haptics";

export const feelCommitment = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);

export const feelSelection = () => Haptics.selectionAsync();
