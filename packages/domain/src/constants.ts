export const MAX_TEXT_LENGTH = 2000;
export const MAX_NAME_LENGTH = 120;
export const MIN_WORK_ORDER_TITLE_LENGTH = 3;
export const MAX_WORK_ORDER_TITLE_LENGTH = 120;

/** A decimal of at most 15 digits converts to a double and back without loss. */
export const MAX_READING_DIGIT_COUNT = 15;

export const MAX_PHOTOS_PER_PARENT = 5;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

export const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_RESULTS_PER_BATCH = 200;
export const HISTORY_RESULTS_PER_TASK = 20;

export const MAX_NODES_PER_PROCEDURE = 500;
export const MAX_TASKS_PER_NODE = 500;
