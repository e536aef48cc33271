import { textScale } from "./textScale";

/** Past this size, what stands side by side on a phone no longer fits. */
export const isTextLarge = textScale > 1.3;
