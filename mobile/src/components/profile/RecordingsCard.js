import { useFocusEffect } from "expo-router";
import ExternalLink from "lucide-react-native/icons/external-link";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { Fragment, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { colors, sizes } from "../../constants/tokens";
import { openLink } from "../../lib/openLink";
import { showToast } from "../../lib/overlays";
import { Banner, Card, LinkRow } from "../ui";
import MediaPlayer from "./MediaPlayer";
import { isMediaFile, RECORDING_LOOKS, siteOf } from "./recordings";

const SILENCE = {};

/** One recording plays at a time, and stops when its screen is left. */
export default function RecordingsCard({ recordings }) {
  const { t } = useTranslation("profile", { keyPrefix: "media" });
  const [loaded, setLoaded] = useState(SILENCE);
  const stop = useCallback(() => setLoaded(SILENCE), []);
  useFocusEffect(useCallback(() => stop, [stop]));
  const open = (url) => openLink(url).catch(() => showToast(t("unopenable"), { tone: "failed" }));

  function controlOf(url, index) {
    if (!isMediaFile(url)) return ["open", ExternalLink, () => open(url)];
    if (loaded.index === index && loaded.isPlaying)
      return ["pause", Pause, () => setLoaded({ index })];
    return ["play", Play, () => setLoaded({ index, isPlaying: true })];
  }

  return (
    <Card label={t("label")}>
      {recordings.map(({ type, url, caption }, index) => {
        const [action, Icon, onPress] = controlOf(url, index);
        const name = caption || t(type);
        const isLoaded = loaded.index === index;
        return (
          <Fragment key={index}>
            <LinkRow
              {...RECORDING_LOOKS[type]}
              label={t(action, { name })}
              title={name}
              subtitle={siteOf(url)}
              right={<Icon size={sizes.icon} color={colors.accentText} />}
              onPress={onPress}
            />
            {isLoaded && loaded.hasFailed ? (
              <Banner
                tone="failed"
                message={t("unplayable")}
                action={{ label: t("openLink"), onPress: () => open(url) }}
              />
            ) : null}
            {isLoaded && !loaded.hasFailed ? (
              <MediaPlayer
                {...{ type, url, name }}
                isPlaying={Boolean(loaded.isPlaying)}
                onFinish={stop}
                onError={() => setLoaded({ index, hasFailed: true })}
              />
            ) : null}
          </Fragment>
        );
      })}
    </Card>
  );
}
