import { useUser } from "../../hooks/useUser";
import StuckMoneyBanner from "./StuckMoneyBanner";

const STUCK = ["pending", "failed"];

/** Prompts for whichever of a payout's two shares is waiting on an account. */
export default function PayoutPrompt({ payout, commissionOnly }) {
  const user = useUser();
  const { status, commissionStatus, currency } = payout;
  return (
    <>
      {!commissionOnly && STUCK.includes(status) ? (
        <StuckMoneyBanner
          talentId={payout.talentId}
          status={status}
          amount={payout.net}
          currency={currency}
        />
      ) : null}
      {payout.repUserId === user.id && STUCK.includes(commissionStatus) ? (
        <StuckMoneyBanner
          status={commissionStatus}
          amount={payout.commission}
          currency={currency}
        />
      ) : null}
    </>
  );
}
