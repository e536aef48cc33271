import { recheckCharge } from "./charging.js";
import { retryTransfersTo, sendTransfer } from "./transferring.js";

export default {
  "payments.charge": recheckCharge,
  "payments.transfer": sendTransfer,
  "payments.account-saved": retryTransfersTo,
};
