// Takes away what Hermes, the phones' engine, does not have, so that using it fails here too.
for (const name of [
  "PluralRules",
  "RelativeTimeFormat",
  "ListFormat",
  "DisplayNames",
  "Segmenter",
  "Locale",
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Array.prototype.toSorted;
