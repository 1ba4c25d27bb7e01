export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_BACKUP_BYTES = 2048 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_ENTRY_COUNT = 20_000;
export const MAX_EXPORT_JSON_BYTES = 64 * BYTES_PER_MEGABYTE;
/** A photo is held in memory whole. The app's own photos are a small fraction of this. */
export const MAX_BACKUP_PHOTO_BYTES = 16 * BYTES_PER_MEGABYTE;
