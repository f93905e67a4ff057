"""The rates and blocks that apply to units on dates. Stored rates override the defaults."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.blocks.models import Block
from keyrack.rates.models import DayRate
from keyrack.units.models import Unit

# One array is faster than IN with a parameter for each of 200 units.
ANY_UNIT_ID = any_(bindparam("unit_ids", type_=ARRAY(Uuid)))
DAY_RATES_QUERY = select(
    DayRate.unit_id,
    DayRate.date,
    DayRate.price,
    DayRate.open,
    DayRate.min_stay,
    DayRate.closed_to_arrival,
    DayRate.closed_to_departure,
).where(
    DayRate.unit_id == ANY_UNIT_ID,
    DayRate.date.between(bindparam("first_date"), bindparam("last_date")),
)
BLOCKS_QUERY = select(Block).where(
    Block.unit_id == ANY_UNIT_ID,
    Block.last_date >= bindparam("first_date"),
    Block.first_date <= bindparam("last_date"),
)


class EffectiveRate(NamedTuple):
    price: Decimal
    open: bool = True
    min_stay: int = 1
    closed_to_arrival: bool = False
    closed_to_departure: bool = False


@dataclass(frozen=True)
class RateTable:
    base_rates: dict[UUID, EffectiveRate]
    day_rates: dict[tuple[UUID, date], EffectiveRate]
    blocks: dict[UUID, list[Block]]

    def get_rate(self, unit_id: UUID, day: date) -> EffectiveRate:
        return self.day_rates.get((unit_id, day), self.base_rates[unit_id])

    def is_blocked(self, unit_id: UUID, night: date) -> bool:
        return any(block.first_date <= night <= block.last_date for block in self.blocks[unit_id])


async def load_rate_table(
    session: AsyncSession, units: Collection[Unit], first_date: date, last_date: date
) -> RateTable:
    """Load the rates of `units` from `first_date` to `last_date`, both inclusive."""
    base_rates = {unit.id: EffectiveRate(price=unit.base_price) for unit in units}
    parameters = {"unit_ids": list(base_rates), "first_date": first_date, "last_date": last_date}
    rows = await session.execute(DAY_RATES_QUERY, parameters)
    day_rates = {
        (unit_id, day): EffectiveRate(
            price=base_rates[unit_id].price if price is None else price,
            open=is_open is not False,
            min_stay=min_stay or 1,
            closed_to_arrival=bool(closed_to_arrival),
            closed_to_departure=bool(closed_to_departure),
        )
        for unit_id, day, price, is_open, min_stay, closed_to_arrival, closed_to_departure in rows
    }
    blocks: dict[UUID, list[Block]] = {unit_id: [] for unit_id in base_rates}
    for block in await session.scalars(BLOCKS_QUERY, parameters):
        blocks[block.unit_id].append(block)
    return RateTable(base_rates, day_rates, blocks)
