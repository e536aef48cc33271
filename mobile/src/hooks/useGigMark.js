import { useTranslation } from "react-i18next";
import { feelSelection } from "../lib/haptics";
import { showToast } from "../lib/overlays";
import { discoverApi } from "../services/discoverApi";
import { useCommand } from "./useCommand";

/** Whether a gig is "saved", "hidden" or neither. A change shows at once, and reverts if it fails. */
export function useGigMark(gigId, stored) {
  const { t } = useTranslation("discover");
  const command = useCommand(discoverApi.setMark, {
    onSuccess({ mark }, { previous, ...input }) {
      if (mark !== "hidden") return;
      const undo = () => command.run({ ...input, mark: previous });
      showToast(t("marks.hiddenNow"), { detail: t("marks.tapToUndo"), onPress: undo });
    },
  });
  const mark = command.busy && command.input.gigId === gigId ? command.input.mark : stored;

  function toggle(wanted) {
    feelSelection();
    command.run({ gigId, mark: mark === wanted ? null : wanted, previous: mark });
  }
  return { mark, toggle };
}
