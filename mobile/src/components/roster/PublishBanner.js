import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { profileApi } from "../../services/profileApi";
import { Banner } from "../ui";

export default function PublishBanner({ talentId }) {
  const { t } = useTranslation("roster");
  const publish = useCommand(() => profileApi.change(talentId, { published: true }), {
    successMessage: t("act.published"),
  });
  return (
    <Banner
      tone="waiting"
      icon={EyeOff}
      title={t("status:profile.unpublished")}
      message={t("act.unpublished")}
      action={{ label: t("act.publish"), disabled: publish.busy, onPress: publish.run }}
    />
  );
}
