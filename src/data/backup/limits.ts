export const MAX_ELEMENT_MEGABYTES = 32;
export const MAX_ELEMENT_BYTES = MAX_ELEMENT_MEGABYTES * 1024 * 1024;
/** The root object has depth 1. */
export const MAX_NESTING_DEPTH = 16;
export const MAX_RECORD_COUNT = 2_000_000;
