"""Store the actual departure"""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    # PostgreSQL refuses to alter a table that has pending checks of deferred foreign keys.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    op.add_column("reservation", sa.Column("actual_departure", sa.Date()))
    op.execute("""
        UPDATE reservation SET actual_departure = least(
            greatest((check_out.created_at AT TIME ZONE property.time_zone)::date, arrival + 1),
            departure
        )
        FROM property, (
            SELECT reservation_id, max(created_at) AS created_at
            FROM history_entry WHERE action = 'checked_out' GROUP BY 1
        ) AS check_out
        WHERE property.id = property_id AND check_out.reservation_id = reservation.id
    """)
