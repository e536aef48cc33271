export const MAX_FILE_BYTES = 5 * 2 ** 20;
export const MAX_ACTS = 2000;
export const MAX_COLUMNS = 100;

/** The header is looked for among this many rows that are not empty. */
export const HEADER_SEARCH_ROWS = 20;

export const MAX_FILLED_ROWS = MAX_ACTS + HEADER_SEARCH_ROWS;

export const isFilled = (cell) => String(cell).trim() !== "";
