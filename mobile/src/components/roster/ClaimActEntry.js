import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useShownTerms } from "../../hooks/useShownTerms";
import { rosterApi } from "../../services/rosterApi";
import { resumePathChanged } from "../../store/session";
import { Banner, Card, LinkRow } from "../ui";
import ClaimSheet from "./ClaimSheet";

/**
 * On talent onboarding. A claim code replaces creating a profile; an invitation is kept as the
 * address to open once the profile exists.
 */
export default function ClaimActEntry({ onClaimed }) {
  const { t } = useTranslation("roster");
  const dispatch = useDispatch();
  const [isOpen, setOpen] = useState(false);
  const code = useSelector(({ session }) => session.resumePath?.match(/^\/invite\/(.+)/)?.[1]);
  const { query, onRefusal } = useShownTerms(
    ["roster", "code", code],
    () => rosterApi.previewCode(code),
    {
      enabled: Boolean(code),
    },
  );
  const offer = query.data;
  const claim = offer?.kind === "claim" ? offer : null;

  function keepCode(found) {
    dispatch(resumePathChanged(`/invite/${found.code}`));
    setOpen(found.kind === "claim");
  }

  function finish() {
    dispatch(resumePathChanged(null));
    onClaimed();
  }

  if (offer && !claim) {
    return (
      <Banner
        icon={KeyRound}
        title={t("consent.title", { agency: offer.agencyName })}
        message={t("claim.profileFirst")}
      />
    );
  }
  return (
    <Card tone={claim ? "done" : undefined}>
      <LinkRow
        icon={KeyRound}
        title={claim ? t("claim.takeOver", { name: claim.talent.stageName }) : t("claim.haveCode")}
        subtitle={claim ? t("claim.madeBy", { agency: claim.agencyName }) : t("claim.haveCodeHint")}
        onPress={() => setOpen(true)}
      />
      {isOpen ? (
        <ClaimSheet
          claim={claim}
          onFound={keepCode}
          onClaimed={finish}
          onRefusal={onRefusal}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </Card>
  );
}
