const NIL_ID = "00000000-0000-4000-8000-000000000000";
const WRONG_TYPES = [null, true, "text", 7, [[]], { length: 1 }];

const BAD_VALUES = {
  number: [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324, "1e999"],
  string: ["", "a\0b", "\ud800", "%_\\'\"(:*&|!", "constructor", "x".repeat(20_000), NIL_ID],
  moment: [
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59-23:59",
    "2027-02-30T00:00:00Z",
    "0000-01-01",
    "9999-12-31",
    "2027-02-30",
  ],
};

const EVERY_BAD_VALUE = [...WRONG_TYPES, ...Object.values(BAD_VALUES).flat()];

const firstChoice = (schema) => schema.anyOf?.[0] ?? schema.oneOf?.[0] ?? schema;
const typeOf = ({ type }) => [type].flat()[0];

/** A value that fits a JSON schema. `known` has, by field name, those that must make sense. */
export function exampleOf(anySchema, known, name) {
  if (Object.hasOwn(known, name)) return known[name];
  const schema = firstChoice(anySchema);
  if (schema.enum || schema.const) return schema.const ?? schema.enum[0];
  switch (typeOf(schema)) {
    case "object":
      return Object.fromEntries(
        (schema.required ?? []).map((key) => [key, exampleOf(schema.properties[key], known, key)]),
      );
    case "array":
      return [exampleOf(schema.items ?? {}, known)];
    case "integer":
    case "number":
      return Math.max(schema.minimum ?? 1, 1);
    case "boolean":
      return true;
    default:
      return schema.format === "uuid" ? NIL_ID : "Some ordinary text";
  }
}

/** Values that are wrong in one place each, at every depth of the schema. */
export function* spoil(anySchema, known, name) {
  const schema = firstChoice(anySchema);
  const type = typeOf(schema);
  yield* WRONG_TYPES;
  if (type === "object") {
    for (const choice of anySchema.anyOf ?? anySchema.oneOf ?? [schema]) {
      const example = exampleOf(choice, known, name);
      for (const [key, property] of Object.entries(choice.properties ?? {})) {
        for (const value of spoil(property, known, key)) yield { ...example, [key]: value };
      }
    }
  } else if (type === "array") {
    yield [];
    yield Array(2000).fill(exampleOf(schema.items ?? {}, known));
    for (const value of spoil(schema.items ?? {}, known)) yield [value];
  } else if (type === "integer" || type === "number") {
    yield* BAD_VALUES.number;
    yield* [schema.minimum, schema.maximum].filter((bound) => bound !== undefined);
  } else if (type !== "boolean") {
    yield* BAD_VALUES.string;
    if (!schema.maxLength || schema.format) yield* BAD_VALUES.moment;
  }
}

/** Cursors that are well encoded but hold nonsense, whole or in one part of a real cursor. */
export function spoilCursor(realCursor) {
  const position = realCursor && JSON.parse(Buffer.from(realCursor, "base64url"));
  const parts = position && typeof position === "object" ? Object.keys(position) : [];
  const partlyWrong = parts.flatMap((part) =>
    EVERY_BAD_VALUE.map((value) => Object.assign(structuredClone(position), { [part]: value })),
  );
  return [...EVERY_BAD_VALUE, ...partlyWrong].map((value) =>
    Buffer.from(JSON.stringify(value)).toString("base64url"),
  );
}

const JSON_TYPE = { "content-type": "application/json" };

/** `[body, headers]` that no route should accept, whatever its schema. */
export const BROKEN_REQUESTS = [
  ["{", JSON_TYPE],
  ['{"__proto__":{"admin":true}}', JSON_TYPE],
  [`{"a":${"[".repeat(50_000)}${"]".repeat(50_000)}}`, { ...JSON_TYPE, "idempotency-key": "deep" }],
  [`"${"x".repeat(600_000)}"`, JSON_TYPE],
  ["text", { "content-type": "text/plain", "idempotency-key": "k".repeat(1000) }],
  [Buffer.from([0, 255, 254, 0]), { "content-type": "application/octet-stream" }],
  ["--x\r\nbroken", { "content-type": "multipart/form-data; boundary=x" }],
  ["broken", { "content-type": "multipart/form-data", "accept-language": "constructor;q=x" }],
];
