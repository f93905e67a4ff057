"""Prepared statements, for the frequent queries that take as long to plan as to run."""

from collections.abc import Mapping
from functools import cache
from typing import Any, cast

import psycopg
from sqlalchemy import (
    ARRAY,
    BindParameter,
    ClauseElement,
    ColumnElement,
    Executable,
    Result,
    Select,
    UpdateBase,
    bindparam,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql.base import PGDialect
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session
from sqlalchemy.sql.selectable import TypedReturnsRows
from sqlalchemy.sql.visitors import replacement_traverse
from sqlalchemy.types import TypeEngine

# With the default `paramstyle`, a percent sign would be escaped twice.
DIALECT = PGDialect(paramstyle="named")  # type: ignore[no-untyped-call]
# As in `AsyncSession.execute`.
EXECUTION_OPTIONS = {"prebuffer_rows": True}


async def execute_prepared[*Columns](
    session: AsyncSession,
    query: TypedReturnsRows[*Columns] | UpdateBase,
    parameters: Mapping[str, object],
) -> Result[*Columns]:
    """Let PostgreSQL reuse the plan of `query`, which must be built once.

    One plan must suit all values of `parameters`, and properties of every size. That rules out a
    search or a period of years, and a query that could use either of two indexes. A write must
    name `get_table(model)`, because the ORM rebuilds a write to a model on each call.

    psycopg discards a connection's prepared statements on a rollback, so a frequent transaction
    should end with a commit even if it only reads.
    """

    def execute_query(sync_session: Session) -> Result[*Columns]:
        pooled_connection = sync_session.connection().connection
        driver_connection = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
        driver_connection.prepare_threshold = 0
        try:
            return sync_session.execute(
                inline_constants(query), parameters, execution_options=EXECUTION_OPTIONS
            )
        finally:
            driver_connection.prepare_threshold = None

    return await session.run_sync(execute_query)


def bind_array(name: str, item_type: TypeEngine[Any]) -> ColumnElement[Any]:
    """An array parameter in a subquery. PostgreSQL would plan again for each visible length."""
    array_type = ARRAY(item_type)
    return select(bindparam(name, type_=array_type)).scalar_subquery().cast(array_type)


@cache
def inline_constants(query: ClauseElement) -> Executable:
    """Inline the constants, which a reused plan could not match to a partial index's condition.

    A SELECT also gets `property_id` as a subquery. For a property that its statistics lack, the
    planner would expect one row, and keep making plans that read all of the property's rows.
    """

    def replace_parameter(element: Any, **_options: Any) -> ColumnElement[Any] | None:
        if not isinstance(element, BindParameter):
            return None
        if element.required:
            is_hidden = element.key == "property_id" and isinstance(query, Select)
            return select(element).scalar_subquery() if is_hidden else None
        sql = element.compile(dialect=DIALECT, compile_kwargs={"literal_binds": True})
        return literal_column(str(sql), element.type)

    return cast(Executable, replacement_traverse(query, {}, replace_parameter))
