import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import { colors } from "../../constants/tokens";
import { useCommand } from "../../hooks/useCommand";
import { useFavourites } from "../../hooks/useFavourites";
import { feelSelection } from "../../lib/haptics";
import { directoryApi } from "../../services/directoryApi";
import { IconButton } from "../ui";

/** For organizers. In a list, `name` tells one button from the next. */
export default function FavouriteButton({ talentId, name }) {
  const { t } = useTranslation("directory");
  const { data } = useFavourites();
  const mark = useCommand(({ id, wanted }) =>
    wanted ? directoryApi.addFavourite(id) : directoryApi.removeFavourite(id),
  );
  // A recycled row may be another act's by the time the answer comes.
  const isSaving = mark.busy && mark.input.id === talentId;
  const isFavourite = isSaving ? mark.input.wanted : data?.items.some(({ id }) => id === talentId);

  return (
    <IconButton
      icon={Heart}
      label={t(isFavourite ? "favourite.remove" : "favourite.add", {
        name,
        context: name && "named",
      })}
      color={isFavourite ? colors.accent : colors.muted}
      fill={isFavourite ? colors.accent : "none"}
      onPress={() => {
        feelSelection();
        mark.run({ id: talentId, wanted: !isFavourite });
      }}
    />
  );
}
