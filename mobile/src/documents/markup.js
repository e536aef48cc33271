const escapeText = (text) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

class Markup {
  constructor(html) {
    this.html = html;
  }
}

function htmlOf(value) {
  if (value instanceof Markup) return value.html;
  if (Array.isArray(value)) return value.map(htmlOf).join("");
  return value == null || value === false ? "" : escapeText(String(value));
}

/** A template of HTML in which every value is text, unless it is `markup` itself. */
export const markup = (parts, ...values) =>
  new Markup(parts.map((part, index) => part + htmlOf(values[index])).join(""));
