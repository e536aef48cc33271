export default {
  errors: {
    sheet_unreadable: "This file cannot be read. Save it as CSV or as an Excel workbook (.xlsx).",
    sheet_empty: "This file has no acts in it.",
    sheet_stray_quote:
      "Line {{line}} has a quotation mark out of place. Fix it, or save the file again from a spreadsheet.",
    sheet_too_many_rows: "A file can hold at most {{max, number}} acts. Split it into several.",
    sheet_unpacks_too_large:
      "This workbook holds too much to read. Save just the roster's sheet as CSV.",
    sheet_missing_columns:
      "No column was recognised as: {{columns}}. Rename the column, or choose it in the preview.",
  },
  rosterSheets: {
    field: {
      stageName: "Stage name",
      categories: "Category",
      city: "City",
      region: "Region",
      country: "Country",
      travelRadiusKm: "Radius (km)",
      feeMin: "Fee min",
      feeMax: "Fee max",
      feeRange: "Fee range",
      currency: "Currency",
      commissionPct: "Commission",
      genres: "Genres",
      setLengthMin: "Set length (min)",
      bio: "Bio",
      riderNotes: "Rider",
    },
    columnFault: "{{column}}: {{reason}}",
    valueFault: "{{column}} “{{value}}”: {{reason}}",
    unknownCategory: "Unknown category. Use one of: {{known}}.",
    unknownCountry: "Unknown country. Use its name or its two-letter code.",
    unknownCity: "No such city was found. Check the spelling and the country.",
    whichCity: "Which {{name}}? Choose one, or add its state or region.",
    ambiguousRate: "This can be read two ways. Write {{large}}% or {{small}}%.",
    formulaError: "This is a formula's error. Fix the formula, or clear the cell.",
    cellTooLong: "This is too long.",
    extraCells:
      "This row has more cells than the header. Put quotes around any value that contains the separator.",
    repeatedName: "This act is already on line {{line}}.",
    severalActs: "Several of your acts have this name. Rename one of them first.",
    hasOwner: "This act has its own account, so a file cannot change it. Edit it from the roster.",
    exampleName: "Example Band (replace this row)",
  },
};
