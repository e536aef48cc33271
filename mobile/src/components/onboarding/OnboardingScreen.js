import { useState } from "react";
import { useDispatch } from "react-redux";
import { useRemembered } from "../../hooks/useRemembered";
import { useUser } from "../../hooks/useUser";
import { setUpFinished, setUpStarted, userLoaded } from "../../store/session";
import DetailsStep from "./DetailsStep";
import FirstActStep from "./FirstActStep";
import PaymentStep from "./PaymentStep";
import RoleStep from "./RoleStep";

export default function OnboardingScreen() {
  const dispatch = useDispatch();
  const user = useUser();
  const [role, setRole] = useState(null);
  const [hasChosen, setChosen] = useState(false);
  const [isPastRoster, setPastRoster] = useRemembered("onboarding.pastRoster", false);

  function continueAs(onboarded) {
    dispatch(setUpStarted());
    dispatch(userLoaded(onboarded));
  }

  if (!user.role && !hasChosen) {
    return <RoleStep role={role} onChange={setRole} onDone={() => setChosen(true)} />;
  }
  if (!user.role) {
    return <DetailsStep role={role} onBack={() => setChosen(false)} onDone={continueAs} />;
  }
  if (user.role === "representative" && !isPastRoster) {
    return <FirstActStep onDone={() => setPastRoster(true)} />;
  }
  return <PaymentStep role={user.role} onDone={() => dispatch(setUpFinished())} />;
}
