"""Inserts rows with COPY. A thread can encode them, so the event loop does no work per row."""

import csv
import io
import json
from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from types import SimpleNamespace
from typing import Any, cast

from psycopg import AsyncConnection, sql
from sqlalchemy import ARRAY, JSON, Column, LargeBinary
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.tables import Base


@dataclass(frozen=True)
class CsvRows:
    table_name: str
    column_names: list[str]
    csv_text: str


def create_plain_class[Model: Base](model: type[Model]) -> type[Model]:
    """Return a class with the columns and properties of `model`, for `encode_csv_records`.

    Its instances are several times as cheap as those of the ORM, and cannot join a session.
    """
    columns = dict.fromkeys(model.__table__.columns.keys())
    properties = {name: item for name, item in vars(model).items() if isinstance(item, property)}
    plain_class = type(f"Plain{model.__name__}", (SimpleNamespace,), columns | properties)
    return cast(type[Model], plain_class)


def format_array(items: Iterable[object]) -> str:
    escaped_items = [str(item).replace("\\", "\\\\").replace('"', '\\"') for item in items]
    return "{" + ",".join([f'"{item}"' for item in escaped_items]) + "}"


def find_formatter(column: Column[Any]) -> Callable[[Any], str] | None:
    """Return None if PostgreSQL can read the `str` of the values of `column`."""
    match column.type:
        case ARRAY():
            return format_array
        case JSON():
            return json.dumps
        case LargeBinary():
            return lambda value: f"\\x{value.hex()}"
    return None


def encode_csv_rows(model: type[Base], rows: Sequence[Mapping[str, Any]]) -> CsvRows:
    """A column that no row has takes its server default. One that only some rows lack is null."""
    assigned_names = set[str]().union(*rows)
    column_names, cells_by_column = [], []
    for column in model.metadata.tables[model.__tablename__].columns:
        if (name := column.name) in assigned_names:
            cells = [row.get(name) for row in rows]
            if format_cell := find_formatter(column):
                cells = [None if cell is None else format_cell(cell) for cell in cells]
            column_names.append(name)
            cells_by_column.append(cells)
    buffer = io.StringIO()
    # COPY reads an unquoted empty cell as null.
    csv.writer(buffer, quoting=csv.QUOTE_NOTNULL).writerows(zip(*cells_by_column, strict=True))
    return CsvRows(model.__tablename__, column_names, buffer.getvalue())


def encode_csv_records[Model: Base](model: type[Model], records: Iterable[Model]) -> CsvRows:
    """Encode the attributes that have been assigned to `records`."""
    return encode_csv_rows(model, [vars(record) for record in records])


async def copy_rows(session: AsyncSession, *tables: CsvRows) -> None:
    """This does not flush `session`, so a thread can change its records meanwhile."""
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    for rows in tables:
        if not rows.column_names:
            continue
        statement = sql.SQL("COPY {} ({}) FROM STDIN (FORMAT csv)").format(
            sql.Identifier(rows.table_name),
            sql.SQL(", ").join(map(sql.Identifier, rows.column_names)),
        )
        async with connection.cursor() as cursor, cursor.copy(statement) as copy:
            await copy.write(rows.csv_text)
