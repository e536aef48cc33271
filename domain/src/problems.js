/** Options for a zod refinement, naming a message in `locales/<language>/validation.js`. */
export const withProblem = (problem, path, values) => ({
  params: { problem, values },
  ...(path && { path: [path] }),
});

export const describeProblem = ({ problem, values }, t) => t(`validation:${problem}`, values);

const FORMAT_PROBLEMS = {
  email: "email",
  datetime: "instant",
  date: "date",
  url: "link",
  guid: "id",
};

function problemOf(issue) {
  const isCollection = issue.origin === "array";
  switch (issue.code) {
    case "invalid_type":
      if (issue.input == null) return { problem: "required" };
      if (issue.expected === "int") return { problem: "wholeNumber" };
      return { problem: issue.expected === "number" ? "notANumber" : "invalid" };
    case "too_small": {
      const values = { min: Number(issue.minimum) };
      if (isCollection) return { problem: "chooseOne" };
      if (issue.origin === "string")
        return { problem: values.min > 1 ? "tooShort" : "required", values };
      if (!issue.inclusive) return { problem: "moreThan", values };
      return { problem: values.min === 0 ? "negative" : "atLeast", values };
    }
    case "too_big": {
      const values = { max: Number(issue.maximum) };
      if (isCollection) return { problem: "tooMany", values };
      return { problem: issue.origin === "string" ? "tooLong" : "atMost", values };
    }
    case "invalid_format":
      return {
        problem: issue.input === "" ? "required" : (FORMAT_PROBLEMS[issue.format] ?? "invalid"),
      };
    case "invalid_value":
    case "invalid_union":
      return { problem: "chooseFromList" };
    default:
      return issue.params?.problem ? issue.params : { problem: "invalid" };
  }
}

/** A zod issue as a sentence for the field. Forms and the server both word their errors here. */
export const describeIssue = (issue, t) => describeProblem(problemOf(issue), t);
