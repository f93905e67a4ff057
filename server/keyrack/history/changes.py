"""The difference between two states of a reservation."""

from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.channels.models import Channel
from keyrack.history.schemas import FieldChange
from keyrack.reservations.models import Reservation
from keyrack.reservations.summaries import SUMMARY_COLUMNS
from keyrack.units.models import Unit

# The version and the time belong to the entry itself.
UNRECORDED_FIELDS = {"contact_id", "version", "updated_at"}


def get_field_values(reservation: Reservation) -> dict[str, Any]:
    return {column.name: getattr(reservation, column.name) for column in SUMMARY_COLUMNS}


async def list_field_changes(
    session: AsyncSession, previous_values: dict[str, Any], values: dict[str, Any]
) -> list[FieldChange]:
    return [
        await build_field_change(session, name, previous_values[name], value)
        for name, value in values.items()
        if value != previous_values[name] and name not in UNRECORDED_FIELDS
    ]


async def build_field_change(
    session: AsyncSession, name: str, before: object, after: object
) -> FieldChange:
    """A unit or a channel is recorded by its name, which outlives the record."""
    if name == "unit_id":
        name = "unit_name"
        before = (await session.get_one(Unit, before)).name
        after = (await session.get_one(Unit, after)).name
    elif name == "channel_id":
        name = "channel_name"
        before = (await session.get_one(Channel, before)).name
        after = (await session.get_one(Channel, after)).name
    return FieldChange(
        field=to_camel(name), before=to_jsonable_python(before), after=to_jsonable_python(after)
    )
