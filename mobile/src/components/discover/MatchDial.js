import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { colors } from "../../constants/tokens";
import { AppText } from "../ui";

const SIZE = 46;
const STROKE = 4;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: "none",
};
const AROUND = 2 * Math.PI * RING.r;

export default function MatchDial({ score }) {
  const { t } = useTranslation("discover");
  const rounded = Math.round(score);
  return (
    <View
      accessible
      role="img"
      aria-label={t("score.outOf", { score: rounded })}
      style={styles.box}
    >
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.accent}
          strokeDasharray={[(AROUND * rounded) / 100, AROUND]}
        />
      </Svg>
      <AppText variant="strong" allowFontScaling={false}>
        {rounded}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
