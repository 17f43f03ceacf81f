export const MEGABYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_FIELD_LABEL_COUNT = 20;

export const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 500;
export const MAX_HOLE_COUNT = 50;
export const MAX_HOLE_VERTEX_COUNT = 2000;
export const MIN_AREA_HA = 0.01;

export const MAX_FLOW_RATE_M3H = 10_000;
export const MAX_DURATION_H = 240;
export const FUTURE_TOLERANCE_MS = 5 * 60 * 1000;

export const MAX_BOUNDARY_FILE_BYTES = 10 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 50 * MEGABYTE;
export const MAX_PARCEL_COUNT = 2000;

export const MAX_PHOTO_BYTES = 10 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 50_000_000;
