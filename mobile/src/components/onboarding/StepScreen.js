import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../constants/tokens";
import { confirmSignOut } from "../../lib/signOut";
import { AppText, Button, Column, Meter, Screen } from "../ui";

/** `next` holds the main button's props. A step that can be put off has `onSkip`. */
export default function StepScreen({
  role,
  step,
  heading,
  message,
  next,
  onSkip,
  onBack = null,
  children,
}) {
  const { t } = useTranslation("onboarding");
  const steps = role === "representative" ? 4 : 3;
  const position = step === "last" ? steps : step;
  const progress = t("step", { position, steps });
  return (
    <Screen
      title={t("title")}
      subtitle={progress}
      onBack={onBack}
      menu={[{ label: t("common:signOut.action"), icon: LogOut, onPress: confirmSignOut }]}
      footer={
        <>
          {onSkip ? <Button variant="outline" label={t("later")} onPress={onSkip} /> : null}
          <Button grow label={t("common:continue")} {...next} />
        </>
      }
    >
      <Meter label={progress} value={position} max={steps} />
      <Column gap={space.xs} style={styles.intro}>
        <AppText variant="figure" role="heading" aria-level={2}>
          {heading}
        </AppText>
        <AppText>{message}</AppText>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: space.sm },
});
