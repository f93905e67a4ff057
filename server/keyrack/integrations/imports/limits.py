MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_TOTAL_NIGHT_COUNT = 500_000
# Including empty lines, except those at the end.
MAX_LINE_COUNT = 200_000
# Further columns are not read. Excel can save up to MAX_CELL_COUNT of them, mostly empty.
MAX_COLUMN_COUNT = 200
MAX_CELL_COUNT = 16_384
MAX_LINE_SIZE_BYTES = 200_000
MAX_LISTING_COUNT = 500
MAX_STATUS_NAME_COUNT = 50
# A preview lists this many rows with an error, and this many without one.
MAX_LISTED_ROW_COUNT = 5_000
# Rows are matched and written in batches, which bounds the memory of one request.
BATCH_ROW_COUNT = 1_000
BATCH_NIGHT_COUNT = 10_000
