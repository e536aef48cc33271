import { View } from "react-native";

/** Confirmed is a disc, pending a ring and blocked a dash, so that colour is free to name the act. */
export function markStyle(kind, color, size) {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (kind === "pending") return { ...shape, borderWidth: size / 4, borderColor: color };
  return { ...shape, backgroundColor: color, ...(kind === "blocked" && { height: size / 3 }) };
}

export default function EntryMark({ kind, color, size = 10 }) {
  return <View style={markStyle(kind, color, size)} />;
}
