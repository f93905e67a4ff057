"""The rate, restrictions and blocks that apply to a unit on a date."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache
from itertools import batched
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.database import match_any
from keyrack.models.blocks import Block
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit


class EffectiveRate(NamedTuple):
    """The defaults, and the unit's base price, apply where no DayRate overrides them."""

    price: Decimal
    open: bool = True
    min_stay: int = 1
    closed_to_arrival: bool = False
    closed_to_departure: bool = False


DEFAULT_RESTRICTIONS = EffectiveRate._field_defaults
# The fields of EffectiveRate in SQL, for a query that joins DayRate to Unit.
EFFECTIVE_PRICE = func.coalesce(DayRate.price, Unit.base_price)
EFFECTIVE_RESTRICTIONS = [
    func.coalesce(DayRate.__table__.c[name], default).label(name)
    for name, default in DEFAULT_RESTRICTIONS.items()
]
BATCH_UNIT_DAY_COUNT = 10_000
DAY_RATES_QUERY = select(
    DayRate.unit_id, DayRate.date, EFFECTIVE_PRICE, *EFFECTIVE_RESTRICTIONS
).join_from(DayRate, Unit)


@dataclass(frozen=True)
class RateTable:
    units: dict[UUID, Unit]
    base_rates: dict[UUID, EffectiveRate]
    day_rates: dict[UUID, dict[date, EffectiveRate]]
    blocks: dict[UUID, list[Block]]

    def get_rate(self, unit_id: UUID, day: date) -> EffectiveRate:
        return self.day_rates[unit_id].get(day) or self.base_rates[unit_id]

    def is_blocked(self, unit_id: UUID, night: date) -> bool:
        return any(block.first_date <= night <= block.last_date for block in self.blocks[unit_id])

    def is_on_sale(self, unit: Unit, night: date) -> bool:
        """A night is free if it is on sale and no reservation holds it."""
        is_open = self.get_rate(unit.id, night).open and not self.is_blocked(unit.id, night)
        return is_open and unit.is_in_service(night)

    def list_closed_nights(self, unit_id: UUID) -> list[date]:
        return [night for night, rate in self.day_rates[unit_id].items() if not rate.open]


def build_base_rate_table(units: Collection[Unit]) -> RateTable:
    """Build a table without day rates and blocks."""
    return RateTable(
        units={unit.id: unit for unit in units},
        base_rates={unit.id: EffectiveRate(price=unit.base_price) for unit in units},
        day_rates={unit.id: {} for unit in units},
        blocks={unit.id: [] for unit in units},
    )


async def load_rate_table(
    session: AsyncSession, units: Collection[Unit], first_date: date, last_date: date
) -> RateTable:
    """Load the rates and blocks of `units` from `first_date` to `last_date`, both inclusive."""
    rates = build_base_rate_table(units)
    await add_day_rates(session, rates, first_date, last_date)
    query = select(Block).where(
        match_any(Block.unit_id, rates.units),
        Block.last_date >= first_date,
        Block.first_date <= last_date,
    )
    for block in await session.scalars(query):
        rates.blocks[block.unit_id].append(block)
    return rates


async def add_day_rates(
    session: AsyncSession, rates: RateTable, first_date: date, last_date: date
) -> None:
    """Read a year of many units in batches, and share equal rates, to bound memory and latency."""
    build_rate = cache(EffectiveRate)
    day_count = max((last_date - first_date).days, 0) + 1
    for batch in batched(rates.units, BATCH_UNIT_DAY_COUNT // day_count + 1):
        rows = await session.execute(
            DAY_RATES_QUERY.where(
                match_any(DayRate.unit_id, batch), DayRate.date.between(first_date, last_date)
            )
        )
        for unit_id, day, *rate in rows:
            rates.day_rates[unit_id][day] = build_rate(*rate)
