export function declareLanguage(language) {
  document.documentElement.lang = language;
}
