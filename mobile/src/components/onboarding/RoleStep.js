import { ROLES } from "@talent-booking/domain/schemas/accounts";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { ROLE_ICONS, ROLE_TONES } from "../../constants/destinations";
import { colors, space } from "../../constants/tokens";
import { Card, Column, IconSquare, Row, TitleBlock } from "../ui";
import StepScreen from "./StepScreen";

export default function RoleStep({ role, onChange, onDone }) {
  const { t } = useTranslation("onboarding");
  return (
    <StepScreen
      role={role}
      step={1}
      heading={t("role.heading")}
      message={t("role.message")}
      next={{ disabled: !role, onPress: onDone }}
    >
      <Column role="radiogroup" aria-label={t("role.heading")}>
        {ROLES.map((option) => {
          const isChosen = option === role;
          const Mark = isChosen ? CircleCheck : Circle;
          return (
            <Card
              key={option}
              role="radio"
              aria-checked={isChosen}
              style={isChosen && { borderColor: colors.accent }}
              onPress={() => onChange(option)}
            >
              <Row gap={space.md}>
                <IconSquare icon={ROLE_ICONS[option]} tone={ROLE_TONES[option]} size={44} />
                <TitleBlock
                  title={t(`common:roles.${option}`)}
                  subtitle={t(`role.${option}`)}
                  lines={4}
                />
                <Mark size={22} color={isChosen ? colors.accent : colors.inputOutline} />
              </Row>
            </Card>
          );
        })}
      </Column>
    </StepScreen>
  );
}
