import { inZone } from "@talent-booking/domain/time";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, sizes, space, tones } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { showsSidewaysScrollbar } from "../../lib/platformStyles";
import { AppText, Card, Divider, Row, Touchable } from "../ui";
import SplitFigures from "./SplitFigures";

const PLOT_HEIGHT = 112;
const NARROWEST_MONTH = sizes.target + 2;

const SHARE_COLORS = { commission: tones.violet.text, net: colors.accent };

function MonthBar({ figures, highest, currency, width, isChosen, onPress }) {
  const format = useFormat();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={`${format.month(figures.month)}, ${format.money(figures.gross, currency)}`}
      onPress={onPress}
      style={[styles.month, { width }, isChosen && styles.chosen]}
    >
      <View style={styles.plot}>
        <View style={styles.bar}>
          {Object.entries(SHARE_COLORS).map(([share, backgroundColor]) => (
            <View
              key={share}
              style={{ backgroundColor, height: (figures[share] / highest) * PLOT_HEIGHT }}
            />
          ))}
        </View>
      </View>
      <AppText variant="fact" color={isChosen ? "title" : "muted"} maxFontSizeMultiplier={1.3}>
        {inZone(`${figures.month}-15T12:00Z`, "UTC").toFormat("LLL", { locale: format.locale })}
      </AppText>
    </Touchable>
  );
}

/** Gross by month, split into net and commission. It opens on the latest month with earnings. */
export default function MonthlyChart({ totals: { months, currency } }) {
  const { t } = useTranslation("statements");
  const format = useFormat();
  const scroller = useRef(null);
  const latest = months.map(({ count }) => count > 0).lastIndexOf(true);
  const [chosen, setChosen] = useState(latest);
  const highest = Math.max(...months.map(({ gross }) => gross));
  // Whole months fill the room, so that none is cut at its edge.
  const [room, setRoom] = useState(NARROWEST_MONTH);
  const monthsInView = Math.floor(room / NARROWEST_MONTH);
  const width = room / monthsInView;
  const showLatest = () =>
    scroller.current.scrollTo({ x: width * (latest + 2 - monthsInView), animated: false });

  const key = (
    <Row gap={space.md}>
      {Object.entries(SHARE_COLORS).map(([share, backgroundColor]) => (
        <Row key={share} gap={space.xs}>
          <View style={[styles.swatch, { backgroundColor }]} />
          <AppText variant="caption">{t(share)}</AppText>
        </Row>
      ))}
    </Row>
  );

  return (
    <Card label={t("byMonth")} right={key}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={showsSidewaysScrollbar}
        onLayout={({ nativeEvent }) => setRoom(Math.max(NARROWEST_MONTH, nativeEvent.layout.width))}
        onContentSizeChange={showLatest}
        contentContainerStyle={styles.fill}
      >
        <Row gap={0} role="radiogroup" aria-label={t("byMonth")} style={styles.fill}>
          {months.map((figures, index) => (
            <MonthBar
              key={figures.month}
              figures={figures}
              highest={highest}
              currency={currency}
              width={width}
              isChosen={index === chosen}
              onPress={() => setChosen(index)}
            />
          ))}
        </Row>
      </ScrollView>
      <Divider />
      <AppText variant="value" aria-live="polite">
        {format.month(months[chosen].month)}
      </AppText>
      <SplitFigures split={months[chosen]} currency={currency} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  month: {
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    paddingVertical: space.sm,
    borderRadius: radii.square,
  },
  chosen: { backgroundColor: colors.divider },
  plot: { height: PLOT_HEIGHT, justifyContent: "flex-end" },
  bar: {
    width: 24,
    minHeight: 2,
    overflow: "hidden",
    borderRadius: 6,
    backgroundColor: colors.outline,
  },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
