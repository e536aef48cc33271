import { zodResolver } from "@hookform/resolvers/zod";
import { describeIssue, describeProblem } from "@talent-booking/domain/problems";

/** A field whose text cannot be read holds `{ problem, values, typed }` in place of a value. */
export const formResolver = (schema, toInput, t) => async (values, context, options) => {
  const unreadable = Object.entries(values).filter(([, value]) => value?.problem);
  const readable = { ...values, ...Object.fromEntries(unreadable.map(([name]) => [name, null])) };
  const check = zodResolver(schema, { error: (issue) => describeIssue(issue, t) });
  const result = await check(toInput(readable), context, options);
  if (unreadable.length === 0) return result;

  const errors = unreadable.map(([name, value]) => [
    name,
    { type: value.problem, message: describeProblem(value, t) },
  ]);
  return { values: {}, errors: { ...result.errors, ...Object.fromEntries(errors) } };
};
