import { CURRENCY_CODES } from "@talent-booking/domain/currencies";
import { foldName } from "../cities/foldName.js";

const MONEY = "fee|fees|price|rate|tarifa|precio|cache|honorarios";
const amountTitles = (bound) => `(${bound}) (${MONEY})|(${MONEY}) (${bound})|${bound}`;

// Titles are compared with spaces removed, so "Stage name", "stage_name" and "stageName" are one.
// Within a field, earlier titles win: a sheet with "Artist" and "Name" means a contact by the second.
const TITLES = {
  stageName: [
    "stage name|(act|artist|talent|performer|band) name|nombre artistico",
    "act|artist|talent|performer|artista|talento",
    "name|nombre|band",
  ],
  categories: [
    "category|categories|categorias?",
    "(act |artist )?type|type of act|kind|discipline|tipo",
  ],
  city: [
    "(home |base )?(city|town)|ciudad( base| de origen)?",
    "location|based( in)?|(home )?base|localidad|poblacion|ubicacion",
  ],
  region: ["region|state|province|state province|estado|provincia"],
  country: ["(home )?country( code| name)?|pais"],
  travelRadiusKm: [
    "(max )?(travel )?(radius|distance|range)|travel|radio( de viaje)?|distancia( maxima)?",
  ],
  feeMin: [amountTitles("min|minimum|from|low|minim[oa]|desde")],
  feeMax: [amountTitles("max|maximum|to|high|maxim[oa]|hasta")],
  feeRange: [`(${MONEY})( range)?`],
  currency: ["(fee )?currency( code)?|ccy|moneda|divisa"],
  commissionPct: ["(agent |agency )?(commission|comission|comm|cut)( rate)?|comision"],
  genres: ["genres?|styles?|generos?|estilos?"],
  setLengthMin: ["set( length| duration)|duration|duracion( del pase)?"],
  bio: ["bio|biography|biografia", "about|description|descripcion"],
  riderNotes: ["(tech |technical )?rider( notes| tecnico)?"],
};

const UNITS = "km|kms|mi|miles|millas|min|mins|minutes|minutos|pct|percent|percentage";
const CURRENCIES = CURRENCY_CODES.join("|").toLowerCase();

const squeeze = (text) => text.replaceAll(" ", "");

const PATTERNS = Object.entries(TITLES).flatMap(([field, choices]) => {
  const suffix = `((in|en)?(${field.startsWith("fee") ? CURRENCIES : UNITS}))?`;
  return choices.map((titles) => ({
    field,
    pattern: new RegExp(`^(${squeeze(titles)})${suffix}$`),
  }));
});

const MAX_TITLE_LENGTH = 80;

/** For each title, the field that it usually means, or null. No field is given twice. */
export function recogniseColumns(titles) {
  const keys = titles.map((title) => {
    const text = String(title).slice(0, MAX_TITLE_LENGTH);
    return [text, text.replace(/[([].*/s, "")].map((part) => squeeze(foldName(part)));
  });
  const fields = titles.map(() => null);
  // "Fee (min)" is tried whole, before "Radius (by car)" is tried without its remark.
  for (const reading of [0, 1]) {
    for (const { field, pattern } of PATTERNS) {
      const column = keys.findIndex((key, index) => !fields[index] && pattern.test(key[reading]));
      if (column >= 0 && !fields.includes(field)) fields[column] = field;
    }
  }
  return fields;
}
