import Bookmark from "lucide-react-native/icons/bookmark";
import { useTranslation } from "react-i18next";
import { colors } from "../../constants/tokens";
import { IconButton } from "../ui";

export default function BookmarkButton({ title, mark, toggle }) {
  const { t } = useTranslation("discover");
  const isSaved = mark === "saved";
  return (
    <IconButton
      icon={Bookmark}
      label={t(isSaved ? "marks.unsave" : "marks.save", { title })}
      {...(isSaved && { color: colors.accent, fill: colors.accent })}
      onPress={() => toggle("saved")}
    />
  );
}
