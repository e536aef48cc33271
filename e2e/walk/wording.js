import { createRequire } from "node:module";

// The app's files are not Node modules, but Playwright compiles whatever is required.
const messagesIn = (language) =>
  createRequire(import.meta.url)(`../../mobile/src/locales/${language}/index.js`).default;

const CONTROLS = ["button", "radio", "tab", "checkbox", "menuitem"];

const pairsOf = (english, other) =>
  typeof english === "string"
    ? [[english, other]]
    : Object.keys(english).flatMap((key) => pairsOf(english[key], other[key]));

const asPattern = (message) =>
  message
    .split(/{{.*?}}/)
    .map((part) => part.replace(/[.*+?^$()|[\]\\]/g, "\\$&"))
    .join(".+");

/** Taps the control with this English name, in `language`. Failing that, one whose name starts so. */
export async function tapTranslated(page, language, english) {
  const translations = pairsOf(messagesIn("en"), messagesIn(language))
    .filter(([message]) => message === english)
    .map(([, translation]) => asPattern(translation));
  const [whole, start] = ["$", " "].map((end) => {
    const name = new RegExp(`^(${translations.join("|")})${end}`);
    return CONTROLS.map((role) => page.getByRole(role, { name })).reduce((all, one) => all.or(one));
  });
  await whole.or(start).first().waitFor();
  await ((await whole.count()) > 0 ? whole : start).last().click();
}
