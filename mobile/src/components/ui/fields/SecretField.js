import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../IconButton";
import TextField from "./TextField";

export default function SecretField(props) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      button={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          label={t(isShown ? "fields.hide" : "fields.show")}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
