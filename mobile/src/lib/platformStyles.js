/** Native navigators already keep what is off screen away from screen readers. */
export const offstage = null;

export const noFocusRing = null;

export const textBox = null;
export const growWithText = null;

export const showsSidewaysScrollbar = false;
