import { colors, tones } from "../constants/tokens";
import { markup } from "./markup";

const STYLE = markup`
  @page { margin: 18mm }
  * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact }
  body { font: 10.5pt/1.5 "Helvetica Neue", Roboto, Arial, sans-serif; color: ${colors.title}; overflow-wrap: anywhere }
  header { padding-bottom: 12pt; margin-bottom: 14pt; border-bottom: 2pt solid ${colors.accent} }
  h1 { font-size: 21pt; line-height: 1.2; margin: 4pt 0 }
  h2 { font-size: 8pt; letter-spacing: 1.2pt; text-transform: uppercase; color: ${colors.muted}; margin-bottom: 3pt; break-after: avoid }
  p { white-space: pre-wrap; margin-bottom: 4pt }
  section { margin-bottom: 11pt }
  table { width: 100%; border-collapse: collapse; margin: 14pt 0 }
  td { padding: 8pt 0; border-top: 1px solid ${colors.border} }
  td + td { text-align: right; white-space: nowrap; padding-left: 16pt }
  .brand { color: ${colors.accentText} }
  .total td { font-size: 14pt; font-weight: bold; border-top: 1.5pt solid ${colors.title} }
  .whole { break-inside: avoid }
  .pair { display: flex; gap: 12pt; margin-bottom: 11pt }
  .pair > * { flex: 1; min-width: 0 }
  .box { padding: 10pt 12pt; border: 1px solid ${colors.outline}; border-radius: 10pt }
  .signed { font: italic 16pt/1.3 Georgia, serif }
  .small { font-size: 8.5pt; color: ${colors.body} }
  .hash { font: 7.5pt/1.4 Menlo, monospace; color: ${colors.body} }
  .notice { padding: 7pt 12pt; margin-bottom: 12pt; border-radius: 8pt; font-weight: bold; color: ${tones.waiting.text}; background: ${tones.waiting.fill} }
`;

/** A printable document, as `sharePdf` takes it. */
export function page({ name, language, kind, title, subtitle, notices, body }) {
  const { html } = markup`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${name}</title>
        <style>${STYLE}</style>
      </head>
      <body>
        <header><h2 class="brand">${kind}</h2><h1>${title}</h1><p class="small">${subtitle}</p></header>
        ${notices.filter(Boolean).map((notice) => markup`<p class="notice">${notice}</p>`)}
        ${body}
      </body>
    </html>`;
  return { name, html };
}
