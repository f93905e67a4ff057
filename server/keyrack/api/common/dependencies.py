"""The resources and parameters that routes share."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.context import AppContext
from keyrack.core.dates import Period, validate_period
from keyrack.core.fields import CalendarDate

PropertyId = Annotated[UUID, Query(alias="propertyId")]
RecordId = Annotated[UUID, Path(alias="id")]
# Five years can contain two leap days.
MAX_REPORT_DAY_COUNT = 5 * 365 + 2


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


RequestContext = Annotated[AppContext, Depends(get_context)]


async def open_transaction(context: RequestContext) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent.
RequestSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


async def parse_period(
    first_date: Annotated[CalendarDate, Query(alias="from")],
    last_date: Annotated[CalendarDate, Query(alias="to")],
) -> Period:
    validate_period(first_date, last_date, max_day_count=MAX_REPORT_DAY_COUNT)
    return Period(first_date, last_date)


RequestPeriod = Annotated[Period, Depends(parse_period)]
