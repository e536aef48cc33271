import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Rss from "lucide-react-native/icons/rss";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { space } from "../../constants/tokens";
import { useActColors } from "../../hooks/useActColors";
import { useActingFor } from "../../hooks/useActingFor";
import { useCalendar } from "../../hooks/useCalendar";
import { useFindWork } from "../../hooks/useFindWork";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import {
  Banner,
  Button,
  ChoiceChips,
  EmptyNotice,
  PagedList,
  Screen,
  SectionLabel,
  Segmented,
} from "../ui";
import { didNotLoad } from "../ui/QueryBoundary";
import EntryCard from "./EntryCard";
import EntryMark from "./EntryMark";
import FeedSheet from "./FeedSheet";
import MonthView from "./MonthView";

function ActChips({ value, onChange }) {
  const { t } = useTranslation("calendar");
  const { acts } = useActingFor();
  const colorOf = useActColors();
  const options = acts.map(({ id, stageName }) => ({
    value: id,
    label: stageName,
    icon: ({ color }) => <EntryMark kind="confirmed" color={id === value ? color : colorOf(id)} />,
  }));
  return (
    <ChoiceChips
      scroll
      label={t("show")}
      value={value}
      onChange={onChange}
      options={[{ value: null, label: t("common:allTalent") }, ...options]}
    />
  );
}

/** `frame` is the screen's header. A representative starts on `firstActId`, or on the whole roster. */
export default function CalendarPane({ firstActId = null, ...frame }) {
  const { t } = useTranslation("calendar");
  const format = useFormat();
  const ownActId = useUser().talentId;
  const { acts } = useActingFor();
  const colorOf = useActColors();
  const [talentId, setTalentId] = useState(ownActId ?? firstActId);
  const [isSubscribing, setSubscribing] = useState(false);
  const calendar = useCalendar(talentId);
  const { query, view, day, clashCount, onlyClashes } = calendar;
  const name = talentId ? acts.find(({ id }) => id === talentId)?.stageName : t("common:allTalent");
  const findWork = useFindWork();

  // On a short screen a chosen day's entries would appear below the fold.
  const list = useRef(null);
  const isShort = useWindowDimensions().height < 720;
  useEffect(() => {
    if (day && isShort) list.current.scrollToOffset({ offset: ownActId ? 60 : 110 });
  }, [day, isShort, ownActId]);

  const header = (
    <>
      <Segmented
        label={t("view")}
        value={view}
        onChange={calendar.setView}
        options={["month", "agenda"].map((value) => ({ value, label: t(`views.${value}`) }))}
      />
      {ownActId ? null : <ActChips value={talentId} onChange={setTalentId} />}
      {view === "month" && didNotLoad(query) ? (
        <Banner
          tone="waiting"
          icon={TriangleAlert}
          message={t("notLoaded")}
          action={{ label: t("common:retry"), onPress: () => query.refetch() }}
        />
      ) : null}
      {view === "month" ? <MonthView calendar={calendar} /> : null}
      {clashCount > 0 ? (
        <Banner
          tone="failed"
          icon={TriangleAlert}
          title={t("clashes", { count: clashCount })}
          action={{
            label: t(onlyClashes ? "showAll" : "showClashes"),
            onPress: calendar.toggleClashes,
          }}
        />
      ) : null}
      {query.data?.truncated ? <Banner message={t("truncated")} /> : null}
    </>
  );

  const footer = (
    <>
      {talentId ? (
        <Button
          grow
          variant="outline"
          icon={CalendarOff}
          label={t("blockDays")}
          onPress={() => openScreen(`/act/${talentId}/availability`)}
        />
      ) : null}
      <Button
        grow
        variant="outline"
        icon={Rss}
        label={t("feed.open")}
        onPress={() => setSubscribing(true)}
      />
    </>
  );

  return (
    <Screen subtitle={name} {...frame} scroll={false} footer={footer}>
      <PagedList
        listRef={list}
        query={query}
        items={calendar.rows}
        gap={8}
        header={header}
        getItemType={({ entry }) => (entry ? "entry" : "day")}
        renderItem={({ entry, day: date }) =>
          entry ? (
            <EntryCard entry={entry} color={colorOf(entry.talentId)} />
          ) : (
            <SectionLabel label={format.date(date)} style={styles.day} />
          )
        }
        empty={
          <EmptyNotice
            compact={view === "month"}
            icon={CalendarDays}
            title={t(`empty.${day ? "day" : view}`, { day: day && format.date(day) })}
            message={t("empty.message")}
            action={findWork}
          />
        }
      />
      {isSubscribing ? (
        <FeedSheet talentId={talentId} name={name} onClose={() => setSubscribing(false)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.xs, paddingLeft: space.xs },
});
