from keyrack.core.errors import ApiError, PayloadTooLargeError
from keyrack.integrations.imports.limits import MAX_FILE_SIZE_BYTES, MAX_ROW_COUNT


class FileTooLargeError(PayloadTooLargeError):
    def __init__(self, limit: str = f"{MAX_FILE_SIZE_BYTES} bytes or {MAX_ROW_COUNT} rows") -> None:
        super().__init__(f"file exceeds {limit}.")


class UnreadableFileError(ApiError):
    code = "unreadable_file"


class UnknownEncodingError(ApiError):
    code = "unknown_encoding"


class EmptyFileError(ApiError):
    code = "empty_file"


class UnclosedQuoteError(ApiError):
    code = "unclosed_quote"


class EarningsReportError(ApiError):
    code = "airbnb_earnings_report"


class InvalidCellError(Exception):
    """A cell that cannot be parsed. `code` is reported with the cell's row."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code
