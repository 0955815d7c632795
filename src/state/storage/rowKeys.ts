/** Storage keys are part of the stored format. A synced record is stored under its getRecordKey. */
export const DEVICE_ROW_KEY = 'device';
export const DRAFT_PREFIX = 'draft:';

/** Followed by the time at which the row was quarantined, and its original key. */
export const UNREADABLE_PREFIX = 'unreadable:';
