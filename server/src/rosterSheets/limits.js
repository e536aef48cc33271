import { MAX_SHEET_ACTS } from "@talent-booking/domain/rosterSheets";

export const MAX_COLUMNS = 100;

/** The header is looked for among this many rows that are not empty. */
export const HEADER_SEARCH_ROWS = 20;

export const MAX_FILLED_ROWS = MAX_SHEET_ACTS + HEADER_SEARCH_ROWS;

export const isFilled = (cell) => String(cell).trim() !== "";
