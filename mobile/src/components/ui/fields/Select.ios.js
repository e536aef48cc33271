import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../Button";
import Sheet from "../Sheet";
import PillButton from "./PillButton";

/** On iOS the picker is a wheel, too tall to sit in a form. */
export default function Select({ label, options, value, onChange, invalid }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.findIndex((option) => option.value === (value ?? null));
  const close = () => setOpen(false);
  return (
    <>
      <PillButton
        label={label}
        text={options[chosen]?.label}
        icon={ChevronDown}
        isOpen={isOpen}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={label}
        onClose={close}
        footer={<Button grow label={t("done")} onPress={close} />}
      >
        <Picker
          selectedValue={chosen}
          onValueChange={(_value, index) => onChange(options[index].value)}
        >
          {options.map((option, index) => (
            <Picker.Item key={option.label} label={option.label} value={index} />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}
