import { useLocalSearchParams } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { goBack } from "../../lib/navigation";
import { beginSession } from "../../lib/session";
import { returnFromProvider } from "../../lib/socialSignIn";
import { EmptyNotice, Screen, Spinner } from "../ui";

export default function SocialReturnScreen() {
  const { t } = useTranslation("auth");
  const { code, state, iss, error } = useLocalSearchParams();
  const finish = useCommand(returnFromProvider, { onSuccess: beginSession, onError: () => {} });
  const hasAsked = useRef(false);
  useEffect(() => {
    if (!hasAsked.current) finish.run({ code, state, iss, error });
    hasAsked.current = true;
  });

  return (
    <Screen title={t("signIn.title")}>
      {finish.error ? (
        <EmptyNotice
          icon={CircleAlert}
          tone="failed"
          title={t("social.failed")}
          message={finish.error.message}
          action={{ label: t("social.otherWay"), onPress: goBack }}
        />
      ) : (
        <Spinner size={32} />
      )}
    </Screen>
  );
}
