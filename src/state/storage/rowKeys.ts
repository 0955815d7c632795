/** Storage keys are part of the stored format: a later release must still read them. */
export const DEVICE_ROW_KEY = 'device';
export const DRAFT_PREFIX = 'draft:';

/** A synced record is stored under its getRecordKey. */
export const PROGRESS_PREFIX = 'progress:';
export const SNIPPET_PREFIX = 'snippet:';

/** Followed by the time at which the row was set aside, and its original key. */
export const UNREADABLE_PREFIX = 'unreadable:';
