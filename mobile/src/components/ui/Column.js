import { View } from "react-native";
import { space } from "../../constants/tokens";

export default function Column({ gap = space.md, grow, style, ...props }) {
  return <View style={[{ gap }, grow && { flex: 1 }, style]} {...props} />;
}
