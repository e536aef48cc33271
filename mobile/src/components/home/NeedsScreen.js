import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radii, space } from "../../constants/tokens";
import { useActingFor } from "../../hooks/useActingFor";
import { usePaged } from "../../hooks/usePaged";
import { useScopeName } from "../../hooks/useScopeName";
import { homeApi } from "../../services/homeApi";
import { Card, EmptyNotice, ListSkeleton, PagedList, Screen } from "../ui";
import NeedRow from "./NeedRow";

export default function NeedsScreen() {
  const { t } = useTranslation("home");
  const { talentId } = useActingFor();
  const needs = usePaged(["needs", talentId], (cursor) => homeApi.needs({ talentId, cursor }));
  return (
    <Screen title={t("needsYou")} subtitle={useScopeName()} scroll={false}>
      <PagedList
        query={needs}
        gap={space.sm}
        skeleton={<ListSkeleton avatar />}
        renderItem={(need) => (
          <Card style={styles.card}>
            <NeedRow need={need} />
          </Card>
        )}
        empty={<EmptyNotice icon={CircleCheck} title={t("noNeeds")} message={t("noNeedsHint")} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, borderRadius: radii.tile },
});
