import { describeIssue } from "@talent-booking/domain/problems";
import * as z from "zod";

/** A request that is turned down. `code` names its message under `errors` in the locales. */
export class Refusal extends Error {
  constructor(status, code, values) {
    super(code);
    Object.assign(this, { status, code, values });
  }
}

export const notFound = () => new Refusal(404, "not_found");

export const conflict = (code, values) => new Refusal(409, code, values);

export function found(record) {
  if (!record) throw notFound();
  return record;
}

class InvalidInput extends Refusal {
  constructor(issues) {
    super(400, "invalid_input");
    this.issues = issues;
  }
}

/** A 400 for one field. `problem` names a message under `validation` in the locales. */
export const invalidField = (field, problem, values) =>
  new InvalidInput([{ code: "custom", path: [field], params: { problem, values } }]);

export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input, { reportInput: true });
  if (error) throw new InvalidInput(error.issues);
  return data;
}

const MAX_FIELD_MESSAGES = 50;

function fieldMessages(issues, t) {
  const fields = {};
  for (const issue of issues.slice(0, MAX_FIELD_MESSAGES)) {
    const message = describeIssue(issue, t);
    // A fault inside a list is also reported on the list, which may be all that a form shows.
    fields[issue.path[0] ?? "body"] ??= message;
    if (issue.path.length > 1) fields[issue.path.join(".")] ??= message;
  }
  return fields;
}

/** The `error` object of an answer, over REST or the socket. */
export const describeRefusal = ({ code, values, issues }, t) => ({
  code,
  message: t(`errors:${code}`, { replace: values }),
  ...(issues && { fields: fieldMessages(issues, t) }),
});

export const errorShape = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
