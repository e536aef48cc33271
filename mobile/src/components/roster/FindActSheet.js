import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { AppText, SearchBox, Sheet } from "../ui";

const MAX_MATCHES = 50;

const plain = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

export default function FindActSheet({ acts, renderAct, onClose }) {
  const { t } = useTranslation("roster");
  const format = useFormat();
  const [search, setSearch] = useState("");
  const words = plain(search).split(/\s+/);
  const matches = acts.filter(({ stageName, city, categories }) => {
    const facts = plain(`${stageName} ${city} ${format.categories(categories)}`);
    return words.every((word) => facts.includes(word));
  });

  return (
    <Sheet title={t("switcher.label")} onClose={onClose}>
      <SearchBox label={t("search")} value={search} onChangeText={setSearch} />
      <View role="radiogroup" aria-label={t("switcher.label")} style={styles.matches}>
        {matches.slice(0, MAX_MATCHES).map(renderAct)}
        {matches.length === 0 ? <AppText center>{t("noMatch")}</AppText> : null}
        {matches.length > MAX_MATCHES ? (
          <AppText variant="caption" center>
            {t("switcher.more", { count: matches.length - MAX_MATCHES })}
          </AppText>
        ) : null}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the search box from sinking with each letter typed.
  matches: { minHeight: 264 },
});
