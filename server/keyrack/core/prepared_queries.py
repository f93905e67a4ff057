"""Prepared statements, for the few queries that take as long to plan as to run."""

from collections.abc import Mapping
from functools import cache
from typing import Any, cast

import psycopg
from sqlalchemy import BindParameter, ColumnElement, Result, Select, literal_column
from sqlalchemy.dialects.postgresql.base import PGDialect
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.visitors import replacement_traverse

# With the default `paramstyle`, a percent sign would be escaped twice.
DIALECT = PGDialect(paramstyle="named")  # type: ignore[no-untyped-call]


async def execute_prepared[*Columns](
    session: AsyncSession, query: Select[*Columns], parameters: Mapping[str, object]
) -> Result[*Columns]:
    """Let PostgreSQL reuse the plan of `query`, which must be built once.

    One plan must suit all values of `parameters`, and properties of every size. That rules out a
    search or a report's period, and a query that could use either of two indexes.
    """
    connection = await session.connection()
    pooled_connection = await connection.get_raw_connection()
    driver_connection = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
    statement: Select[*Columns] = inline_constants(query)
    driver_connection.prepare_threshold = 0
    try:
        return await session.execute(statement, parameters)
    finally:
        driver_connection.prepare_threshold = None


@cache
def inline_constants[*Columns](query: Select[*Columns]) -> Select[*Columns]:
    """A reused plan cannot match a parameter to the condition of a partial index."""

    def replace_constant(element: Any, **_options: Any) -> ColumnElement[Any] | None:
        if not isinstance(element, BindParameter) or element.required:
            return None
        sql = element.compile(dialect=DIALECT, compile_kwargs={"literal_binds": True})
        return literal_column(str(sql), element.type)

    return cast(Select[*Columns], replacement_traverse(query, {}, replace_constant))
