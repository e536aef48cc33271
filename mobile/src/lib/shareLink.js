import { Share } from "react-native";

export const shareLink = (link) => Share.share({ message: link });
