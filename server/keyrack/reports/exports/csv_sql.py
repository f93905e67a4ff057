"""Lets PostgreSQL format CSV lines, so that an export leaves the interpreter to other requests."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Date,
    DateTime,
    Enum,
    Integer,
    Numeric,
    Select,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    select,
)

from keyrack.reports.exports.csv_files import FORMULA_PREFIXES, LINE_END, CsvDialect


@dataclass(frozen=True)
class ExportTable:
    # By header. The type of each expression decides its format.
    columns: Mapping[str, SQLColumnExpression[Any]]
    # An ordered query without columns. It takes the result of `build_parameters`.
    rows: Select[*tuple[Any, ...]]

    def select_lines(self, dialect: CsvDialect) -> Select[str]:
        query = self.rows.add_columns(*(column.label(None) for column in self.columns.values()))
        first_cell, *other_cells = (format_cell(value, dialect) for value in query.subquery().c)
        parts = [part for cell in other_cells for part in (dialect.delimiter, cell)]
        return select(func.concat(first_cell, *parts, LINE_END, type_=Text))


def format_cell(value: ColumnElement[Any], dialect: CsvDialect) -> ColumnElement[Any]:
    """A null `value` becomes an empty cell. An expression without a type is escaped as text."""
    match value.type:
        case Date() | DateTime() | Enum() | Integer():
            return value
        case Numeric():
            return func.replace(cast(value, Text), ".", dialect.decimal_separator)
        case Boolean():
            return case((value, "yes"), (~value, "no"))
        case _:
            return format_text(value, dialect)


def format_text(text: ColumnElement[str], dialect: CsvDialect) -> ColumnElement[str]:
    is_formula = func.ascii(text).in_([ord(prefix) for prefix in FORMULA_PREFIXES])
    escaped = case((is_formula, "'" + func.replace(text, "|", "\\|", type_=Text)), else_=text)
    quoted = '"' + func.replace(escaped, '"', '""', type_=Text) + '"'
    return case((text.regexp_match(f'["{dialect.delimiter}\r\n]'), quoted), else_=escaped)
