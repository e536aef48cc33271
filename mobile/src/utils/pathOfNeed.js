import { pathOfSubject } from "./pathOfSubject";

const contract = () => "/contract";
export const accountForm = (holderId) => `?tab=accounts&fix=${holderId}`;

const TO_THE_ACTION = {
  send: contract,
  sign: contract,
  pay: () => "?do=pay",
  confirm: () => "?do=confirm-performed",
  payout_failed: accountForm,
  payout_waiting: accountForm,
  commission_failed: accountForm,
  commission_waiting: accountForm,
  account: () => "?tab=accounts",
};

/** The address at which a "Needs you" item is dealt with. */
export const pathOfNeed = ({ kind, subject }) =>
  pathOfSubject(subject) + (TO_THE_ACTION[kind]?.(subject.id) ?? "");
