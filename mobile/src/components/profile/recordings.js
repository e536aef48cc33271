import AudioLines from "lucide-react-native/icons/audio-lines";
import Clapperboard from "lucide-react-native/icons/clapperboard";

export const RECORDING_LOOKS = {
  audio: { icon: AudioLines, tone: "violet" },
  video: { icon: Clapperboard, tone: "info" },
};

const MEDIA_FILE =
  /^https?:\/\/[^/]+\/[^?#]*\.(aac|flac|m4a|m4v|mov|mp3|mp4|ogg|wav|webm)([?#]|$)/i;

/** Whether a link is to a file that the app can play, and not to a site's page. */
export const isMediaFile = (url) => MEDIA_FILE.test(url);

/** The site that a link really leads to, leaving out any name before an "@". */
export const siteOf = (url) => url.split(/[/\\?#]/)[2].replace(/^.*@|^www\./g, "");
