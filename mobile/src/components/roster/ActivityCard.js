import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { pathOfSubject } from "../../utils/pathOfSubject";
import { AppText, Card, Divider, TextButton, Touchable } from "../ui";

/** What representatives did for an act. Absent until there is something to show. */
export default function ActivityCard({ activity, label }) {
  const { t } = useTranslation("roster");
  const format = useFormat();
  if (activity.items.length === 0) return null;

  return (
    <Card label={label} gap={10}>
      {activity.items.map(({ id, title, body, subject, createdAt }, index) => (
        <Fragment key={id}>
          {index > 0 ? <Divider /> : null}
          <Touchable
            disabled={subject.type === "representation"}
            onPress={() => openScreen(pathOfSubject(subject))}
            style={styles.entry}
          >
            <AppText variant="value">{title}</AppText>
            <AppText variant="caption">
              {format.ago(createdAt)} · {body}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
      {activity.hasNextPage ? (
        <TextButton label={t("activity.earlier")} onPress={activity.loadMore} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { minHeight: sizes.target, justifyContent: "center" },
});
