"""Free nights between stays that the minimum stay makes unsellable."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from pydantic import Field
from sqlalchemy import Date, Select, and_, func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY
from keyrack.core.schemas import Schema
from keyrack.inventory.allocations import build_allocation
from keyrack.inventory.rate_table import load_rate_table
from keyrack.inventory.restrictions import Restriction, find_violations
from keyrack.models.nights import Night
from keyrack.models.rates import DayRate
from keyrack.models.units import Unit
from keyrack.pricing.default_prices import Party, list_amounts, price_nights

HORIZON = timedelta(days=365)
MAX_GAP_COUNT = 100


class Gap(Schema):
    unit_id: UUID
    unit_name: str
    arrival: date
    departure: date
    min_stay: int = Field(description="That of `arrival`. It exceeds the gap's nights.")
    total_price: Decimal = Field(description="The default price without extra guests.")


def select_short_gaps(scope: PropertyScope) -> Select[Unit, date, date]:
    """Select the unheld nights up to a stay, from the stay before it or from today."""
    today = scope.get_today()
    previous_night = func.lag(Night.date, 1, today - ONE_DAY, type_=Date).over(
        partition_by=Night.unit_id, order_by=Night.date
    )
    gaps = (
        select(Night.unit_id, (previous_night + 1).label("arrival"), Night.date.label("departure"))
        .where(Night.property_id == scope.property.id, Night.date.between(today, today + HORIZON))
        .subquery()
    )
    return (
        select(Unit, gaps.c.arrival, gaps.c.departure)
        .join_from(gaps, Unit, Unit.id == gaps.c.unit_id)
        .join(DayRate, and_(DayRate.unit_id == gaps.c.unit_id, DayRate.date == gaps.c.arrival))
        .where(
            gaps.c.arrival < gaps.c.departure,
            DayRate.min_stay > gaps.c.departure - gaps.c.arrival,
            # Redundant, but it keeps closed periods from using up MAX_GAP_COUNT.
            DayRate.open.is_not(False),
        )
        .order_by(gaps.c.arrival, Unit.sort_index)
        .limit(MAX_GAP_COUNT)
    )


async def list_gaps(scope: PropertyScope) -> list[Gap]:
    """List the gaps, by arrival, that could be sold whole with a lower minimum stay."""
    rows = (await scope.session.execute(select_short_gaps(scope))).all()
    if not rows:
        return []
    units, arrivals, departures = zip(*rows, strict=True)
    rates = await load_rate_table(scope.session, set(units), min(arrivals), max(departures))
    gaps = []
    for unit, arrival, departure in rows:
        allocation = build_allocation(unit.id, arrival, departure)
        codes = [violation.code for violation in find_violations(rates, allocation, None)]
        is_on_sale = all(rates.is_on_sale(unit, night) for night in allocation.unit_ids_by_night)
        if is_on_sale and codes == [Restriction.MIN_STAY]:
            prices = price_nights(scope.property, rates, allocation, Party(adults=1))
            gaps.append(
                Gap(
                    unit_id=unit.id,
                    unit_name=unit.name,
                    arrival=arrival,
                    departure=departure,
                    min_stay=rates.get_rate(unit.id, arrival).min_stay,
                    total_price=sum(list_amounts(prices)),
                )
            )
    return gaps
