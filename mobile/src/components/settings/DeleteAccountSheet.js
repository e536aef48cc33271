import Archive from "lucide-react-native/icons/archive";
import Ban from "lucide-react-native/icons/ban";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Eraser from "lucide-react-native/icons/eraser";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { space } from "../../constants/tokens";
import { useCommand } from "../../hooks/useCommand";
import { useRecord } from "../../hooks/useRecord";
import { useUser } from "../../hooks/useUser";
import { endSession } from "../../lib/session";
import { accountApi } from "../../services/accountApi";
import { Banner, Button, Checkbox, IconSquare, Row, Sheet, TitleBlock } from "../ui";

const EFFECTS = [
  { name: "ends", icon: Ban, tone: "failed" },
  { name: "erased", icon: Eraser, tone: "waiting" },
  { name: "kept", icon: Archive, tone: "over" },
];

export default function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation("settings");
  const { role } = useUser();
  const [understands, setUnderstands] = useState(false);
  const { data } = useRecord(["me", "deletion"], accountApi.deletionObstacles, {
    meta: { saved: false },
  });
  const obstacles = data?.obstacles ?? [];
  const remove = useCommand(accountApi.remove, {
    successMessage: t("deletion.done"),
    onSuccess: () => endSession({ byChoice: true }),
  });

  return (
    <Sheet
      title={t("deletion.title")}
      onClose={onClose}
      footer={
        <Button
          grow
          variant="danger"
          label={t("deletion.action")}
          disabled={!understands || obstacles.length > 0}
          busy={remove.busy}
          onPress={remove.run}
        />
      }
    >
      {obstacles.length > 0 ? (
        <Banner
          tone="failed"
          icon={CircleAlert}
          title={t("deletion.notYet")}
          message={obstacles.map(({ message }) => message).join("\n\n")}
        />
      ) : null}
      {EFFECTS.map(({ name, icon, tone }) => (
        <Row key={name} gap={space.md} align="flex-start">
          <IconSquare icon={icon} tone={tone} />
          <TitleBlock
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.detail`, { context: role })}
            lines={0}
          />
        </Row>
      ))}
      {obstacles.length === 0 ? (
        <Checkbox label={t("deletion.understand")} value={understands} onChange={setUnderstands} />
      ) : null}
    </Sheet>
  );
}
