"""INSERT statements that take all their rows as one JSON parameter.

Their text does not depend on the rows, so they can be prepared, and combined into one statement.
"""

from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, Insert, Text, bindparam, cast, column, func, insert, inspect, select
from sqlalchemy.sql.schema import ScalarElementColumnDefault

from keyrack.core.tables import Base, get_table


def build_json_insert(model: type[Base], parameter_name: str) -> Insert:
    """The parameter takes a result of `encode_rows` or `encode_records`. A missing key is null."""
    columns = [
        column(item.name, item.type)
        for item in model.__table__.columns
        if item.computed is None and item.identity is None
    ]
    rows = func.json_to_recordset(cast(bindparam(parameter_name, type_=Text), JSON))
    row_table = rows.table_valued(*columns).render_derived(with_types=True)
    return insert(get_table(model)).from_select([item.name for item in columns], select(row_table))


def encode_rows(rows: Iterable[Mapping[str, Any]]) -> str:
    return to_json(rows).decode()


def encode_records(records: Iterable[Base]) -> str:
    """An attribute that is not assigned takes its column's `default`, if that is a constant."""
    return encode_rows([get_column_values(record) for record in records])


def get_column_values(record: Base) -> dict[str, Any]:
    assigned_values = inspect(record).dict
    values = {}
    for item in record.__table__.columns:
        if item.name in assigned_values:
            values[item.name] = normalize_value(assigned_values[item.name])
        elif isinstance(item.default, ScalarElementColumnDefault):
            values[item.name] = item.default.arg
    return values


def normalize_value(value: object) -> object:
    """PostgreSQL cannot parse a UTC offset of 16 hours or more, which a request can contain."""
    return value.astimezone(UTC) if isinstance(value, datetime) else value
