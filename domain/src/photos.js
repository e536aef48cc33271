export const MAX_PHOTO_MEGABYTES = 20;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;

/** A stored photo's longer side, in pixels. */
export const PHOTO_SIDE = 1600;

/** A stored photo's JPEG quality, out of 100. */
export const PHOTO_QUALITY = 82;
