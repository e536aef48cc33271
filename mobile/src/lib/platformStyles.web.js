/** Keeps its layout and scroll position, but takes no focus and is not read out. */
export const offstage = { visibility: "hidden" };

export const noFocusRing = { outlineStyle: "none" };

// How text and inputs size themselves on a phone.
export const textBox = { minWidth: 0, maxWidth: "100%", flexShrink: 0 };
export const growWithText = { fieldSizing: "content" };

/** A mouse has no other way to move a row sideways. */
export const showsSidewaysScrollbar = matchMedia("(pointer: fine)").matches;
