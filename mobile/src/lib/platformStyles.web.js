/** Keeps its layout and scroll position, but takes no focus and is not read out. */
export const offstage = { visibility: "hidden" };

export const noFocusRing = { outlineStyle: "none" };
