import { registrationSchema } from "@talent-booking/domain/schemas/accounts";
import { parseInput } from "../platform/errors.js";
import { createUser } from "./passwords.js";

export function addStaff(ctx, login) {
  const account = parseInput(registrationSchema, { ...login, displayName: "Support" });
  return createUser(ctx, { ...account, role: "support" });
}
