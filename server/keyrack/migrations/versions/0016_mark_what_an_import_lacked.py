"""Mark what an import lacked"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    for name in ("booking_date_unknown", "imported_as_checked_out"):
        op.add_column(
            "reservation", sa.Column(name, sa.Boolean(), server_default=sa.false(), nullable=False)
        )
    # Without a booking date, an import stored the start of the arrival day or its own time.
    op.execute("""
        UPDATE reservation SET
            booking_date_unknown = reservation.created_at IN (
                reservation.arrival::timestamp AT TIME ZONE property.time_zone, entry.created_at
            ),
            imported_as_checked_out = reservation.status = 'checked_out' AND NOT EXISTS (
                SELECT FROM history_entry
                WHERE reservation_id = reservation.id AND action = 'checked_out'
            )
        FROM property, history_entry AS entry
        WHERE property.id = reservation.property_id AND entry.reservation_id = reservation.id
            AND entry.action = 'created' AND entry.details ->> 'kind' = 'import'
    """)
