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

RATES_SUBQUERY = """
    SELECT
        array_agg(
            CASE WHEN unit.service_dates @> date THEN coalesce(price, unit.base_price)::text END
            ORDER BY date
        ) AS prices,
        json_agg(
            json_build_object(
                'date', date,
                'open', open IS NOT FALSE,
                'minStay', coalesce(min_stay, 1),
                'closedToArrival', closed_to_arrival IS TRUE,
                'closedToDeparture', closed_to_departure IS TRUE
            ) ORDER BY date
        ) FILTER (
            WHERE NOT open OR min_stay > 1 OR closed_to_arrival OR closed_to_departure
        ) AS restrictions
    FROM day LEFT JOIN (
        SELECT * FROM day_rate WHERE unit_id = unit.id AND date BETWEEN :first_date AND :last_date
    ) AS rate USING (date)
"""

# One night beyond each end of the period tells whether a stay continues there. The conditions on
# the reservation's property and dates select no fewer rows, but they prevent a scan of its table.
STAYS_BY_UNIT_SUBQUERY = """
    SELECT segment.unit_id, array_to_json(array_agg(stay ORDER BY nights)) AS stays
    FROM (
        SELECT unit_id, reservation_id, unnest(range_agg(daterange(date, date + 1))) AS nights
        FROM night
        WHERE property_id = :property_id AND date BETWEEN :first_date - 1 AND :last_date + 1
        GROUP BY unit_id, reservation_id
    ) AS segment
    JOIN reservation ON reservation.id = reservation_id
        AND property_id = :property_id AND departure > :first_date AND arrival <= :last_date
    CROSS JOIN LATERAL (
        SELECT
            reservation_id AS "reservationId",
            main_guest_name AS "mainGuestName",
            status,
            arrival,
            departure,
            lower(nights) AS "firstNight",
            upper(nights) - 1 AS "lastNight"
    ) AS stay
    WHERE nights && daterange(:first_date, :last_date, '[]')
    GROUP BY segment.unit_id
"""

BLOCKS_SUBQUERY = """
    SELECT
        id, unit_id AS "unitId", first_date AS "from", last_date AS "to", reason, note,
        (SELECT name FROM channel WHERE channel.id = channel_id) AS "channelName"
    FROM block
    WHERE unit_id = unit.id AND last_date >= :first_date AND first_date <= :last_date
    ORDER BY first_date, last_date DESC, id
"""

UNITS_JSON_QUERY = text(f"""
    WITH day AS MATERIALIZED (
        SELECT :first_date + generate_series(0, :last_date - :first_date) AS date
    ), unit_stays AS MATERIALIZED ({STAYS_BY_UNIT_SUBQUERY})
    SELECT array_to_json(ARRAY(SELECT calendar_unit FROM (
        SELECT
            id,
            name,
            max_guests AS "maxGuests",
            base_price::text AS "basePrice",
            prices,
            coalesce(restrictions, '[]') AS restrictions,
            coalesce(stays, '[]') AS stays,
            ARRAY(SELECT unit_block FROM ({BLOCKS_SUBQUERY}) AS unit_block) AS blocks
        FROM unit
        LEFT JOIN unit_stays ON unit_stays.unit_id = unit.id
        CROSS JOIN LATERAL ({RATES_SUBQUERY}) AS rates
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
