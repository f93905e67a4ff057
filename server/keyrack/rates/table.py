"""The rates and blocks that apply to units on dates. Stored rates override the defaults."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.blocks.models import Block
from keyrack.rates.models import DayRate
from keyrack.units.models import Unit


@dataclass(frozen=True)
class EffectiveRate:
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


def apply_overrides(base_rate: EffectiveRate, day_rate: Row[*tuple[Any, ...]]) -> EffectiveRate:
    return EffectiveRate(
        price=base_rate.price if day_rate.price is None else day_rate.price,
        open=base_rate.open if day_rate.open is None else day_rate.open,
        min_stay=day_rate.min_stay or base_rate.min_stay,
        closed_to_arrival=bool(day_rate.closed_to_arrival),
        closed_to_departure=bool(day_rate.closed_to_departure),
    )


async def load_rate_table(
    session: AsyncSession, units: Collection[Unit], first_date: date, last_date: date
) -> RateTable:
    """Load the rates of `units` from `first_date` to `last_date`, both inclusive."""
    base_rates = {unit.id: EffectiveRate(price=unit.base_price) for unit in units}
    rows = await session.execute(
        select(DayRate.__table__).where(
            DayRate.unit_id.in_(base_rates), DayRate.date.between(first_date, last_date)
        )
    )
    return RateTable(
        base_rates,
        {(row.unit_id, row.date): apply_overrides(base_rates[row.unit_id], row) for row in rows},
        await load_blocks(session, base_rates, first_date, last_date),
    )


async def load_blocks(
    session: AsyncSession, unit_ids: Collection[UUID], first_date: date, last_date: date
) -> dict[UUID, list[Block]]:
    blocks: dict[UUID, list[Block]] = {unit_id: [] for unit_id in unit_ids}
    query = select(Block).where(
        Block.unit_id.in_(unit_ids), Block.last_date >= first_date, Block.first_date <= last_date
    )
    for block in await session.scalars(query):
        blocks[block.unit_id].append(block)
    return blocks
