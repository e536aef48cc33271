import Signature from "lucide-react-native/icons/signature";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { signingSidesOf } from "../../utils/signingSides";
import { LinkRow, Tag } from "../ui";

export default function SignatureRows({ booking }) {
  const { t } = useTranslation("contracts");
  const format = useFormat();
  return signingSidesOf(booking).map(({ side, party, signature }) => (
    <LinkRow
      key={side}
      testID={`signature-${side}`}
      icon={Signature}
      tone={signature ? "done" : "over"}
      title={party}
      subtitle={
        signature
          ? `${signature.name} · ${format.day(signature.signedAt, booking.timeZone)}`
          : t(`sides.${side}`)
      }
      right={
        <Tag tone={signature ? "done" : "over"} label={t(signature ? "signed" : "unsigned")} />
      }
    />
  ));
}
