import { router, useLocalSearchParams } from "expo-router";
import Handshake from "lucide-react-native/icons/handshake";
import SearchX from "lucide-react-native/icons/search-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useFormat } from "../../hooks/useFormat";
import { useRecord } from "../../hooks/useRecord";
import { useUser } from "../../hooks/useUser";
import { goBack } from "../../lib/navigation";
import { rosterApi } from "../../services/rosterApi";
import { Banner, Button, DetailSkeleton, EmptyNotice, QueryBoundary, Screen } from "../ui";
import { hasContent } from "../ui/QueryBoundary";
import AgencyCard from "./AgencyCard";
import PowersCard from "./PowersCard";

export default function InviteScreen() {
  const { t } = useTranslation("roster");
  const format = useFormat();
  const { role } = useUser();
  const { code } = useLocalSearchParams();
  const query = useRecord(["roster", "code", code], () => rosterApi.previewCode(code), {
    meta: { saved: false },
  });
  const offer = hasContent(query) ? query.data : null;
  const accept = useCommand(rosterApi.acceptCode, {
    successMessage: t("consent.joined", { agency: offer?.agencyName }),
    // Returns to Representation if the code was typed there, and else opens it.
    onSuccess: () => router.dismissTo("/representation"),
  });

  if (query.error?.code === "code_not_valid") {
    const another = {
      label: t("code.another"),
      variant: "outline",
      onPress: () => router.dismissTo("/representation"),
    };
    return (
      <Screen title={t("invitation.title")}>
        <EmptyNotice
          icon={SearchX}
          tone="over"
          title={t("common:errors.unavailable")}
          message={query.error.message}
          action={role === "talent" && another}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("invitation.title")}
      subtitle={
        offer && `${offer.code} · ${t("code.expiresIn", { span: format.until(offer.expiresAt) })}`
      }
      footer={
        offer && !offer.obstacle ? (
          <>
            <Button grow variant="outline" label={t("consent.notNow")} onPress={goBack} />
            <Button
              grow
              label={t("consent.join")}
              busy={accept.busy}
              onPress={() => accept.run(offer)}
            />
          </>
        ) : null
      }
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton lead="banner" />}>
        {({ obstacle, ...terms }) => (
          <>
            {obstacle ? (
              <Banner tone="waiting" icon={TriangleAlert} message={obstacle.message} />
            ) : (
              <Banner
                icon={Handshake}
                title={t("consent.title", { agency: terms.agencyName })}
                message={t("consent.message")}
              />
            )}
            <AgencyCard {...terms} />
            <PowersCard />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
