import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "../../../constants/tokens";
import AppText from "../AppText";
import Touchable from "../Touchable";

export default function Checkbox({ label, value, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.ticked]}>
        {value ? <Check size={16} strokeWidth={3} color={colors.onAccent} /> : null}
      </View>
      <AppText color="title" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: "row", alignItems: "center", gap: space.md },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  ticked: { borderColor: colors.accentText, backgroundColor: colors.accentText },
  label: { flex: 1 },
});
