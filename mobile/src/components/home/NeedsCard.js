import CircleCheck from "lucide-react-native/icons/circle-check";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { openScreen } from "../../lib/navigation";
import { Card, Divider, LinkRow, TextButton } from "../ui";
import NeedRow from "./NeedRow";

export default function NeedsCard({ needs: { items, total } }) {
  const { t } = useTranslation("home");
  const seeAll = (
    <TextButton inline label={t("seeAll", { total })} onPress={() => openScreen("/needs")} />
  );
  return (
    <Card label={t("needsYou")} right={total > items.length && seeAll} gap={10}>
      {items.map((need, index) => (
        <Fragment key={need.id}>
          {index > 0 ? <Divider /> : null}
          <NeedRow need={need} />
        </Fragment>
      ))}
      {total === 0 ? (
        <LinkRow icon={CircleCheck} title={t("noNeeds")} subtitle={t("noNeedsHint")} />
      ) : null}
    </Card>
  );
}
