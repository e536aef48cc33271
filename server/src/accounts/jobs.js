import { eraseAccount } from "./deletion.js";
import { mailCode } from "./mailedCodes.js";

export default {
  "accounts.erase": eraseAccount,
  "accounts.mail-verify-code": (ctx, userId) => mailCode(ctx, userId, "verify"),
  "accounts.mail-reset-code": (ctx, userId) => mailCode(ctx, userId, "reset"),
};
