import en from "../src/locales/en";
import es from "../src/locales/es";

const placeholdersOf = (text) => [...new Set(text.match(/(?<={{)\w+/g))].sort().join();

const entriesOf = (messages, prefix = "") =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [`${prefix}${key} ${placeholdersOf(value.replaceAll("{{count}}", ""))}`]
      : entriesOf(value, `${prefix}${key}.`),
  );

// Languages differ in which sentences need a singular and a plural.
const keysOf = (messages) =>
  [...new Set(entriesOf(messages).map((entry) => entry.replace(/_(one|many|other) /, " ")))].sort();

test("English and Spanish have the same messages, with the same placeholders", () => {
  expect(keysOf(es)).toEqual(keysOf(en));
});
