import { View } from "react-native";
import { space } from "../../constants/tokens";

export default function Row({
  gap = space.sm,
  rowGap = gap,
  wrap,
  spread,
  align = "center",
  style,
  ...props
}) {
  return (
    <View
      style={[
        { flexDirection: "row", alignItems: align, columnGap: gap, rowGap },
        wrap && { flexWrap: "wrap" },
        spread && { justifyContent: "space-between" },
        style,
      ]}
      {...props}
    />
  );
}
