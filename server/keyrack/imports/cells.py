"""Reads the cells of one record, and reports each failure on its row."""

from collections.abc import Callable
from dataclasses import dataclass

from keyrack.imports.errors import InvalidCellError
from keyrack.imports.rows import ImportRow, Problem
from keyrack.imports.schemas import ImportField
from keyrack.imports.tables import MAX_EXCERPT_LENGTH, Record

# An invalid value in one of these fields is left out with a warning, and the row is imported.
DISPENSABLE_FIELDS = {
    ImportField.BOOKING_NUMBER,
    ImportField.COUNTRY,
    ImportField.CREATED_AT,
    ImportField.EMAIL,
    ImportField.PHONE,
}


@dataclass(frozen=True)
class CellReader:
    record: Record
    row: ImportRow

    def has_value(self, *fields: ImportField) -> bool:
        return any(field in self.record.cells for field in fields)

    def require_value(self, field: ImportField, *alternatives: ImportField) -> None:
        if not self.has_value(field, *alternatives):
            self.report_problem(field, "missing_value")

    def read_value[Value](self, field: ImportField, parse: Callable[[str], Value]) -> Value | None:
        """Return None for a cell that is empty or invalid."""
        if field not in self.record.cells:
            return None
        try:
            return parse(self.record.cells[field])
        except InvalidCellError as error:
            self.report_problem(field, error.code)
            return None

    def report_problem(self, field: ImportField, code: str) -> None:
        text = self.record.cells.get(field)
        problem = Problem(code, field, text and text[:MAX_EXCERPT_LENGTH])
        if field in DISPENSABLE_FIELDS:
            self.row.warnings += (problem,)
        else:
            self.row.add_error(problem)
