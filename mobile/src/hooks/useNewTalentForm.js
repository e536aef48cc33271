import { invitationSchema, managedActSchema } from "@talent-booking/domain/schemas/roster";
import { useState } from "react";
import { rosterApi } from "../services/rosterApi";
import { BLANK_ACT } from "../components/onboarding/NewActFields";
import { useSchemaForm } from "./useSchemaForm";

const WAYS = {
  create: { schema: managedActSchema, send: rosterApi.createManagedAct },
  invite: { schema: invitationSchema, send: rosterApi.invite },
};

/** Adds to the roster, by creating a managed act or by inviting one. `onSuccess` gets the link. */
export function useNewTalentForm(options) {
  const [way, setWay] = useState("create");
  const form = useSchemaForm({
    ...WAYS[way],
    defaultValues: { ...BLANK_ACT, label: "", commissionPct: 15 },
    ...options,
  });
  return { form, way, setWay };
}
