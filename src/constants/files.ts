/** Downloads and other copies of server data. Deleted at sign-out. */
export const CACHE_DIRECTORY = 'cache';

/** Selfies of queued punches. Outlives a sign-out. */
export const OUTBOX_DIRECTORY = 'outbox';

/** Receipts and photos of drafts. Each is deleted with its draft. */
export const DRAFT_DIRECTORY = 'drafts';
