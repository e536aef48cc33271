import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "../../constants/tokens";
import { useActingFor } from "../../hooks/useActingFor";
import { useNeedsByAct } from "../../hooks/useNeedsByAct";
import { AppText, Avatar, SectionLabel, Touchable } from "../ui";
import FindActSheet from "./FindActSheet";
import SwitcherRow from "./SwitcherRow";

const ACTS_SHOWN = 3;

/** The chosen act always shows; the other places go to the acts that most need attention. */
function shortlist(acts, chosenId, needs) {
  const weightOf = ({ id }) => (id === chosenId ? Number.MAX_SAFE_INTEGER : (needs[id] ?? 0));
  return [...acts].sort((a, b) => weightOf(b) - weightOf(a)).slice(0, ACTS_SHOWN);
}

export default function ActSwitcher({ onChosen }) {
  const { t } = useTranslation("roster");
  const { acts, talentId, choose } = useActingFor();
  const needs = useNeedsByAct();
  const [isFinding, setFinding] = useState(false);

  function actFor(id) {
    setFinding(false);
    choose(id);
    onChosen();
  }

  const rowOf = ({ id, stageName, photoUrl }) => (
    <SwitcherRow
      key={id}
      label={stageName}
      avatar={<Avatar name={stageName} photoUrl={photoUrl} size={32} />}
      count={needs[id]}
      isChosen={id === talentId}
      onPress={() => actFor(id)}
    />
  );

  return (
    <View style={styles.switcher}>
      <SectionLabel label={t("switcher.label")} style={styles.label} />
      <View role="radiogroup" aria-label={t("switcher.label")}>
        <SwitcherRow
          label={t("common:allTalent")}
          avatar={<Avatar tone="done" text={String(acts.length)} size={32} />}
          isChosen={!talentId}
          onPress={() => actFor(null)}
        />
        {shortlist(acts, talentId, needs).map(rowOf)}
      </View>
      {acts.length > ACTS_SHOWN ? (
        <Touchable onPress={() => setFinding(true)} style={styles.find}>
          <Search size={16} color={colors.muted} />
          <AppText variant="caption">{t("switcher.find")}</AppText>
        </Touchable>
      ) : null}
      {isFinding ? (
        <FindActSheet acts={acts} renderAct={rowOf} onClose={() => setFinding(false)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: space.md, paddingBottom: space.xs },
  label: { paddingHorizontal: 10, paddingBottom: 6 },
  find: {
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    gap: 20,
    paddingHorizontal: 18,
  },
});
