import { useTranslation } from "react-i18next";
import { askToConfirm } from "../lib/overlays";
import { rosterApi } from "../services/rosterApi";
import { useCommand } from "./useCommand";

export function useRevokeCode(code, onRevoked) {
  const { t } = useTranslation("roster");
  const revoke = useCommand(rosterApi.revokeCode, {
    successMessage: t("code.revoked"),
    onSuccess: onRevoked,
  });

  async function onPress() {
    const agreed = await askToConfirm({
      title: t("code.revokeTitle", { code }),
      message: t("code.revokeMessage"),
      confirmLabel: t("code.revoke"),
      danger: true,
    });
    if (agreed) await revoke.run(code);
  }

  return { label: t("code.revoke"), busy: revoke.busy, onPress };
}
