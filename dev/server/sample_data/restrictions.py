"""Blocks and restrictions on the free nights of the Calendar's first page."""

from datetime import date, timedelta
from itertools import dropwhile, takewhile
from typing import NamedTuple

from sqlalchemy import select, update

from dev.server.sample_data.properties import SampleProperty
from keyrack.core.dates import list_dates
from keyrack.models.blocks import Block, BlockReason
from keyrack.models.nights import Night
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit

MAX_NIGHT_COUNT = 3
BLOCK_NOTES = {BlockReason.REPAIR: "New shower and tiles", BlockReason.OWN_USE: "Family visit"}
RESTRICTIONS = (
    {"open": False},
    {"min_stay": 2},
    {"closed_to_arrival": True},
    {"closed_to_departure": True},
)


class Vacancy(NamedTuple):
    unit: Unit
    nights: list[date]


def insert_restrictions(sample: SampleProperty) -> None:
    """Run after the reservations are inserted. Each block and restriction gets its own unit."""
    vacancies = [find_first_vacancy(sample, unit) for unit in sample.units]
    vacancies = [vacancy for vacancy in vacancies if vacancy.nights]
    # Single nights come last, because a block's label needs two columns.
    vacancies.sort(key=lambda vacancy: (len(vacancy.nights) == 1, vacancy.nights[0]))
    for vacancy, reason in zip(vacancies, BLOCK_NOTES, strict=False):
        insert_block(sample, vacancy, reason)
    for (unit, nights), values in zip(vacancies[len(BLOCK_NOTES) :], RESTRICTIONS, strict=False):
        statement = update(DayRate).where(DayRate.unit_id == unit.id, DayRate.date.in_(nights))
        sample.session.execute(statement.values(values))


def find_first_vacancy(sample: SampleProperty, unit: Unit) -> Vacancy:
    """Tonight and tomorrow night are left on sale. `nights` is empty for a fully booked unit."""
    dates = list_dates(sample.today + timedelta(days=2), sample.today + timedelta(days=11))
    query = select(Night.date).where(Night.unit_id == unit.id, Night.date.in_(dates))
    held_nights = set(sample.session.scalars(query))
    remaining_dates = dropwhile(lambda day: day in held_nights, dates)
    free_nights = list(takewhile(lambda day: day not in held_nights, remaining_dates))
    return Vacancy(unit, free_nights[:MAX_NIGHT_COUNT])


def insert_block(sample: SampleProperty, vacancy: Vacancy, reason: BlockReason) -> None:
    block = Block(
        property_id=sample.property.id,
        unit_id=vacancy.unit.id,
        first_date=vacancy.nights[0],
        last_date=vacancy.nights[-1],
        reason=reason,
        note=BLOCK_NOTES[reason],
        created_at=sample.now,
    )
    sample.session.add(block)
