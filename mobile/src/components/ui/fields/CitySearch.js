import { keepPreviousData } from "@tanstack/react-query";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { colors, radii, sizes, space } from "../../../constants/tokens";
import { useDebounced } from "../../../hooks/useDebounced";
import { useRecord } from "../../../hooks/useRecord";
import { cityApi } from "../../../services/cityApi";
import Card from "../Card";
import LinkRow from "../LinkRow";
import FieldFrame from "./FieldFrame";
import PillInput from "./PillInput";

const MIN_LETTERS = 2;

function searchHint(cities, t) {
  if (cities.isPaused) return t("offline.title");
  if (cities.error) return cities.error.message;
  return cities.data?.items.length === 0 ? t("fields.noCity") : null;
}

/** `value` is the chosen city, or null while the user is still typing. */
export default function CitySearch({ label, hint, error, value, onChange, ref }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const search = useDebounced(typed.trim(), 150);
  const isSearching = !value && search.length >= MIN_LETTERS;
  const cities = useRecord(["cities", search], () => cityApi.search(search), {
    enabled: isSearching,
    placeholderData: keepPreviousData,
    meta: { saved: false },
  });
  const matches = (isSearching && cities.data?.items) || [];

  const type = (text) => {
    setTyped(text);
    if (value) onChange(null);
  };
  const choose = (city) => {
    setTyped("");
    onChange(city);
    Keyboard.dismiss();
  };

  return (
    <FieldFrame label={label} error={error} hint={(isSearching && searchHint(cities, t)) || hint}>
      <PillInput
        ref={ref}
        label={label}
        placeholder={t("fields.searchCity")}
        value={value ? [...new Set([value.name, value.region])].filter(Boolean).join(", ") : typed}
        onChangeText={type}
        invalid={Boolean(error)}
        autoCorrect={false}
        autoComplete="off"
        selectTextOnFocus
        maxLength={80}
        left={<MapPin size={sizes.icon} color={value ? colors.accent : colors.muted} />}
      />
      {matches.length > 0 ? (
        <Card gap={space.xs} style={styles.matches} testID="city-matches">
          {matches.map((city) => (
            <LinkRow
              key={city.id}
              title={city.name}
              subtitle={[city.region, city.countryName].filter(Boolean).join(", ")}
              onPress={() => choose(city)}
            />
          ))}
        </Card>
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  matches: { paddingVertical: space.sm, borderRadius: radii.nested },
});
