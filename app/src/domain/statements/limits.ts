export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;

/** Title, header and footer rows do not count towards MAX_ROW_COUNT. */
export const MAX_TABLE_ROW_COUNT = MAX_ROW_COUNT + 100;

/** A real workbook of MAX_FILE_BYTES expands about tenfold. */
export const MAX_EXPANDED_WORKBOOK_BYTES = 16 * MAX_FILE_BYTES;

/** Cells further right are stray formatting or notes: the widest bank exports have about 60 columns. */
export const MAX_COLUMN_COUNT = 256;
