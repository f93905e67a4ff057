"""Inserts rows with PostgreSQL's COPY, which is several times as fast as INSERT."""

from collections.abc import Mapping, Sequence
from enum import Enum
from typing import Any, cast

from psycopg import AsyncConnection, sql
from psycopg.types.json import Jsonb
from sqlalchemy import inspect
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.tables import Base


def get_assigned_values(record: Base) -> dict[str, Any]:
    columns = record.__table__.columns
    return {name: value for name, value in inspect(record).dict.items() if name in columns}


def adapt_value(value: object, *, is_json: bool) -> object:
    if isinstance(value, Enum):
        return value.value
    return Jsonb(value) if is_json else value


async def copy_rows(
    session: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, Any]]
) -> None:
    """A column that no row has takes its server default. One that only some rows lack is null."""
    if not rows:
        return
    names = list({name for row in rows for name in row})
    json_names = {item.name for item in model.__table__.columns if isinstance(item.type, JSONB)}
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, names))
    )
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            values = [adapt_value(row.get(name), is_json=name in json_names) for name in names]
            await copy.write_row(values)
