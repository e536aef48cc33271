import { router, useLocalSearchParams } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import List from "lucide-react-native/icons/list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, sizes, space } from "../../constants/tokens";
import { useActingFor } from "../../hooks/useActingFor";
import { useBookings } from "../../hooks/useBookings";
import { useDebounced } from "../../hooks/useDebounced";
import { useHome } from "../../hooks/useHome";
import { useScopeName } from "../../hooks/useScopeName";
import { Column, IconButton, Row, Screen, SearchBox, SubTabs } from "../ui";
import BookingCalendar from "./BookingCalendar";
import BookingList from "./BookingList";

const GROUPS = ["upcoming", "awaiting", "past"];

/** A search and the calendar cover all three groups. */
export default function BookingsScreen() {
  const { t } = useTranslation("bookings");
  const { talentId } = useActingFor();
  const { tab } = useLocalSearchParams();
  const counts = useHome().data?.bookings;
  const [search, setSearch] = useState("");
  const [inCalendar, setInCalendar] = useState(false);
  const q = useDebounced(search.trim());

  const firstWithBookings = GROUPS.find((name) => counts?.[name] > 0) ?? GROUPS[0];
  const chosenGroup = GROUPS.includes(tab) ? tab : firstWithBookings;
  const group = q || inCalendar ? undefined : chosenGroup;
  // Until the counts come, any group may turn out to be the one to show.
  const isUndecided = { enabled: !counts && !tab };
  useBookings({ talentId, group: "awaiting", q: "" }, isUndecided);
  useBookings({ talentId, group: "past", q: "" }, isUndecided);
  const Bookings = inCalendar ? BookingCalendar : BookingList;

  const controls = (
    <>
      <Row style={[styles.search, !group && styles.last]}>
        <Column grow>
          <SearchBox label={t("list.search")} value={search} onChangeText={setSearch} />
        </Column>
        <IconButton
          variant="outline"
          icon={inCalendar ? List : CalendarDays}
          label={t(inCalendar ? "list.showList" : "list.showCalendar")}
          style={styles.toggle}
          onPress={() => setInCalendar(!inCalendar)}
        />
      </Row>
      {group ? (
        <SubTabs
          value={group}
          onChange={(name) => router.setParams({ tab: name })}
          options={GROUPS.map((name) => ({
            value: name,
            label: t(`groups.${name}`),
            count: counts?.[name],
          }))}
        />
      ) : null}
    </>
  );

  return (
    <Screen
      title={t("common:places.bookings")}
      subtitle={useScopeName()}
      scroll={false}
      top={controls}
    >
      <Bookings key={group} filters={{ talentId, group, q }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, backgroundColor: colors.card },
  last: { paddingBottom: space.md, borderBottomWidth: 1, borderColor: colors.border },
  toggle: { width: sizes.control, height: sizes.control },
});
