export default {
  errors: {
    sheet_unreadable:
      "No se puede leer este archivo. Guárdalo como CSV o como libro de Excel (.xlsx).",
    sheet_empty: "Este archivo no contiene artistas.",
    sheet_stray_quote:
      "La línea {{line}} tiene unas comillas fuera de lugar. Corrígela o vuelve a guardar el archivo desde una hoja de cálculo.",
    sheet_too_many_rows:
      "Un archivo puede tener {{max, number}} artistas como máximo. Divídelo en varios.",
    sheet_unpacks_too_large:
      "Este libro contiene demasiado para leerlo. Guarda solo la hoja de artistas como CSV.",
    sheet_missing_columns:
      "No se reconoció ninguna columna como: {{columns}}. Cambia su nombre o elígela en la vista previa.",
  },
  rosterSheets: {
    field: {
      stageName: "Nombre artístico",
      categories: "Categoría",
      city: "Ciudad",
      region: "Región",
      country: "País",
      travelRadiusKm: "Radio (km)",
      feeMin: "Caché mínimo",
      feeMax: "Caché máximo",
      feeRange: "Caché",
      currency: "Moneda",
      commissionPct: "Comisión",
      genres: "Géneros",
      setLengthMin: "Duración (min)",
      bio: "Biografía",
      riderNotes: "Rider",
    },
    columnFault: "{{column}}: {{reason}}",
    valueFault: "{{column}} «{{value}}»: {{reason}}",
    unknownCategory: "Categoría desconocida. Usa una de estas: {{known}}.",
    unknownCountry: "País desconocido. Usa su nombre o su código de dos letras.",
    unknownCity: "No se encontró esa ciudad. Revisa la ortografía y el país.",
    whichCity: "¿Qué {{name}}? Elige una, o añade su estado o región.",
    ambiguousRate: "Se puede leer de dos maneras. Escribe {{large}}% o {{small}}%.",
    formulaError: "Es el error de una fórmula. Corrígela o vacía la celda.",
    cellTooLong: "Es demasiado largo.",
    extraCells:
      "Esta fila tiene más celdas que la cabecera. Pon entre comillas los valores que contengan el separador.",
    repeatedName: "Este artista ya aparece en la línea {{line}}.",
    severalActs: "Varios de tus artistas tienen este nombre. Cambia antes el de alguno.",
    hasOwner:
      "Este artista tiene su propia cuenta y un archivo no puede modificarlo. Edítalo desde tu lista.",
    exampleName: "Banda de ejemplo (sustituye esta fila)",
  },
};
