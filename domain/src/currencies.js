import iso4217 from "currency-codes/data.js";

// ISO 4217 also lists metals, funds and test codes, in which nobody pays a performer.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

const digitsByCode = new Map(
  iso4217.filter(({ code }) => !NOT_MONEY.test(code)).map(({ code, digits }) => [code, digits]),
);

export const CURRENCY_CODES = [...digitsByCode.keys()];

export const isCurrency = (code) => digitsByCode.has(code);

export const minorDigits = (code) => digitsByCode.get(code);
