export const DEFAULT_TERMS = {
  depositPct: 0,
  cancelWindowHours: 168,
  cancelFeePct: 50,
  clauses: [],
};

export const TERM_NAMES = [
  "fee",
  "depositPct",
  "cancelWindowHours",
  "cancelFeePct",
  "setTimes",
  "rider",
  "clauses",
];

/** The terms that differ between two versions of a contract. */
export const changedTerms = (before, after) =>
  TERM_NAMES.filter((term) => JSON.stringify(before[term]) !== JSON.stringify(after[term])).map(
    (term) => ({ term, before: before[term], after: after[term] }),
  );
