"""Units, rates, stays and blocks of a period.

PostgreSQL builds the JSON, which is about three times faster than response models at 200 units.
Nothing validates it at run time, so a contract test compares it with CalendarResponse.
"""

from datetime import date

from pydantic_core import to_json
from sqlalchemy import text

from keyrack.access.scope import PropertyScope
from keyrack.core.dates import validate_period
from keyrack.occupancy.service import list_daily_occupancy

MAX_DAY_COUNT = 62

PRICES_SUBQUERY = """
    SELECT CASE WHEN unit.service_dates @> day.date
        THEN coalesce(rate.price, unit.base_price)::text END
    FROM day LEFT JOIN (
        SELECT date, price FROM day_rate
        WHERE unit_id = unit.id AND date BETWEEN :first_date AND :last_date
    ) AS rate USING (date)
    ORDER BY day.date
"""

RESTRICTIONS_SUBQUERY = """
    SELECT
        date,
        open IS NOT FALSE AS open,
        coalesce(min_stay, 1) AS "minStay",
        closed_to_arrival IS TRUE AS "closedToArrival",
        closed_to_departure IS TRUE AS "closedToDeparture"
    FROM day_rate
    WHERE unit_id = unit.id AND date BETWEEN :first_date AND :last_date
        AND (NOT open OR min_stay > 1 OR closed_to_arrival OR closed_to_departure)
    ORDER BY date
"""

# One night beyond each end of the period tells whether a stay continues there.
STAYS_SUBQUERY = """
    SELECT
        reservation.id AS "reservationId",
        main_guest_name AS "mainGuestName",
        status,
        arrival,
        departure,
        lower(nights) AS "firstNight",
        upper(nights) - 1 AS "lastNight"
    FROM (
        SELECT reservation_id, unnest(range_agg(daterange(date, date + 1))) AS nights
        FROM night
        WHERE unit_id = unit.id AND date BETWEEN :first_date - 1 AND :last_date + 1
        GROUP BY reservation_id
    ) AS segment
    JOIN reservation ON reservation.id = segment.reservation_id
    WHERE nights && daterange(:first_date, :last_date, '[]')
    ORDER BY nights
"""

BLOCKS_SUBQUERY = """
    SELECT id, unit_id AS "unitId", first_date AS "from", last_date AS "to", reason, note
    FROM block
    WHERE unit_id = unit.id AND last_date >= :first_date AND first_date <= :last_date
    ORDER BY first_date, last_date DESC, id
"""

UNITS_JSON_QUERY = text(f"""
    WITH day AS MATERIALIZED (
        SELECT :first_date + generate_series(0, :last_date - :first_date) AS date
    )
    SELECT array_to_json(ARRAY(SELECT calendar_unit FROM (
        SELECT
            id,
            name,
            max_guests AS "maxGuests",
            base_price::text AS "basePrice",
            ARRAY({PRICES_SUBQUERY}) AS prices,
            ARRAY(SELECT item FROM ({RESTRICTIONS_SUBQUERY}) AS item) AS restrictions,
            ARRAY(SELECT item FROM ({STAYS_SUBQUERY}) AS item) AS stays,
            ARRAY(SELECT item FROM ({BLOCKS_SUBQUERY}) AS item) AS blocks
        FROM unit
        WHERE property_id = :property_id
            AND service_dates && daterange(:first_date, :last_date, '[]')
        ORDER BY sort_index
    ) AS calendar_unit))::text
""")


async def build_calendar_json(scope: PropertyScope, first_date: date, last_date: date) -> str:
    """Return a serialized CalendarResponse. Both dates are inclusive."""
    validate_period(first_date, last_date, max_day_count=MAX_DAY_COUNT)
    daily_occupancy = await list_daily_occupancy(scope, first_date, last_date)
    occupancy_json = to_json(daily_occupancy, by_alias=True).decode()
    units_json = await scope.session.scalar(
        UNITS_JSON_QUERY,
        {"property_id": scope.property.id, "first_date": first_date, "last_date": last_date},
    )
    return f'{{"dailyOccupancy":{occupancy_json},"units":{units_json}}}'
