"""Record booking and cancellation dates"""

from alembic import op

revision = "0035"
down_revision = "0034"

# No row records a feed's first import, so it is taken to be the first minute in which a poll
# created a stay for that unit and channel. A later file import can have corrected `created_at`.
BACKFILL_DATES = """
    WITH entry AS (
        SELECT
            reservation_id,
            min(details ->> 'kind') FILTER (WHERE action = 'created') AS source,
            min(created_at) FILTER (WHERE action = 'created') AS entered_at,
            max(created_at) FILTER (WHERE action = 'confirmed') AS confirmed_at,
            max(created_at) FILTER (WHERE action IN ('cancelled', 'no_show')) AS cancelled_at
        FROM history_entry
        GROUP BY reservation_id
    ), fact AS (
        SELECT
            reservation.id,
            (coalesce(confirmed_at, reservation.created_at) AT TIME ZONE time_zone)::date
                AS entry_date,
            (cancelled_at AT TIME ZONE time_zone)::date AS cancellation_date,
            reservation.created_at > entered_at - interval '1 minute' AND (
                source = 'conversion'
                OR source = 'sync' AND entered_at < interval '1 minute' + min(entered_at) OVER (
                    PARTITION BY
                        source, coalesce(feed.unit_id, reservation.unit_id), reservation.channel_id
                )
            ) AS is_first_import
        FROM reservation
        JOIN property ON property.id = reservation.property_id
        LEFT JOIN entry ON entry.reservation_id = reservation.id
        LEFT JOIN feed_event ON feed_event.reservation_id = reservation.id
        LEFT JOIN calendar_feed AS feed ON feed.id = feed_event.feed_id
    )
    UPDATE reservation SET
        booked_on = CASE
            WHEN entry_date <= arrival AND NOT booking_date_unknown AND is_first_import IS NOT TRUE
            THEN entry_date
        END,
        cancelled_on = CASE WHEN status IN ('cancelled', 'no_show') THEN cancellation_date END
    FROM fact
    WHERE fact.id = reservation.id
"""

# A restored reservation has the booking date of the first one in its chain that was sold.
COPY_DATES_TO_REBOOKINGS = """
    WITH RECURSIVE chain AS (
        SELECT rebooked_as_id AS id, booked_on, 1 AS depth
        FROM reservation
        WHERE rebooked_as_id IS NOT NULL AND hold_until IS NULL
        UNION ALL
        SELECT rebooked_as_id, chain.booked_on, depth + 1
        FROM chain JOIN reservation USING (id)
        WHERE rebooked_as_id IS NOT NULL
    )
    UPDATE reservation SET booked_on = origin.booked_on
    FROM (SELECT DISTINCT ON (id) id, booked_on FROM chain ORDER BY id, depth DESC) AS origin
    WHERE origin.id = reservation.id
"""


def upgrade() -> None:
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    op.execute(BACKFILL_DATES)
    op.execute(COPY_DATES_TO_REBOOKINGS)
    op.drop_column("reservation", "booking_date_unknown")
    op.create_index(None, "reservation", ["property_id", "booked_on"])
