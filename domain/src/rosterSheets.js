export const MAX_SHEET_MEGABYTES = 5;

export const MAX_SHEET_BYTES = MAX_SHEET_MEGABYTES * 2 ** 20;

export const MAX_SHEET_ACTS = 2000;

export const REQUIRED_SHEET_FIELDS = ["stageName", "categories", "city"];

/** What a column of an imported roster can hold. */
export const SHEET_FIELDS = [
  ...REQUIRED_SHEET_FIELDS,
  "region",
  "country",
  "travelRadiusKm",
  "feeMin",
  "feeMax",
  "feeRange",
  "currency",
  "commissionPct",
  "genres",
  "setLengthMin",
  "bio",
  "riderNotes",
];
