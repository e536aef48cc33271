import { Picker } from "@react-native-picker/picker";
import { StyleSheet, View } from "react-native";
import { sizes } from "../../../constants/tokens";
import { pillStyles } from "./pillStyles";

export default function Select({ label, options, value, onChange, invalid }) {
  return (
    <View style={[pillStyles.pill, invalid && pillStyles.invalid]}>
      <Picker
        aria-label={label}
        prompt={label}
        selectedValue={String(value ?? "")}
        onValueChange={(_value, index) => onChange(options[index].value)}
        style={[pillStyles.text, styles.picker]}
      >
        {options.map((option) => (
          <Picker.Item key={option.label} label={option.label} value={String(option.value ?? "")} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: sizes.control - 2, borderWidth: 0, backgroundColor: "transparent" },
});
