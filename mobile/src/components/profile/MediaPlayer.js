import { Audio, ResizeMode, Video } from "expo-av";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/tokens";
import { Meter } from "../ui";

/** The only user of expo-av, which is deprecated. Audio is a video with no picture. */
export default function MediaPlayer({ type, url, name, isPlaying, onFinish, onError }) {
  const player = useRef(null);
  const [isReady, setReady] = useState(false);
  const [percent, setPercent] = useState(0);
  const hasPicture = type === "video";

  useEffect(() => {
    Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
  }, []);

  // In a browser the shouldPlay prop only starts playback, and never pauses it.
  useEffect(() => {
    if (isReady) player.current.setStatusAsync({ shouldPlay: isPlaying });
  }, [isReady, isPlaying]);

  function follow({ didJustFinish, positionMillis, durationMillis }) {
    if (didJustFinish) onFinish();
    else if (durationMillis) setPercent((100 * positionMillis) / durationMillis);
  }

  return (
    <View>
      <Video
        ref={player}
        source={{ uri: url }}
        shouldPlay
        useNativeControls={hasPicture}
        resizeMode={ResizeMode.CONTAIN}
        onPlaybackStatusUpdate={follow}
        onLoad={() => setReady(true)}
        onError={onError}
        style={hasPicture ? styles.picture : styles.noPicture}
        videoStyle={styles.filling}
      />
      {hasPicture ? null : <Meter label={name} value={percent} max={100} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: radii.nested, backgroundColor: colors.title },
  noPicture: { height: 0 },
  filling: { width: "100%", height: "100%" },
});
