const MEGABYTE = 1024 * 1024;

// A month's roster for 10,000 employees has 310,000 rows. It takes about 20 MB
// as CSV, and unpacks to 70-160 MB as XLSX, depending on its columns.
export const MAX_IMPORT_BYTES = 32 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 256 * MEGABYTE;
export const MAX_ROW_COUNT = 400_000;
export const MAX_CELL_COUNT = 4_000_000;

/** A workbook's string table and styles, which are held in memory whole. */
export const MAX_SHARED_PART_BYTES = 32 * MEGABYTE;

/** Admits a roster grid for a whole year. */
export const MAX_COLUMN_COUNT = 500;

/** A report lists no more errors or notices, and reading stops at this many errors. */
export const MAX_ISSUE_COUNT = 10_000;
