import * as z from "zod";
import { emailAddress, newPassword } from "./accounts.js";
import { text } from "./fields.js";

export const addressSchema = z.object({ email: emailAddress });

export const mailedCodeSchema = z.object({ code: text(40) });

export const passwordResetSchema = mailedCodeSchema.extend({
  email: emailAddress,
  password: newPassword,
});
