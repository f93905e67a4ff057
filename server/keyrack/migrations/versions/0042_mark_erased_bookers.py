"""Mark erased bookers"""

import sqlalchemy as sa
from alembic import op

revision = "0042"
down_revision = "0041"


def upgrade() -> None:
    op.add_column(
        "reservation",
        sa.Column("is_booker_erased", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    # An erasure raised `version` without a history entry, which tells its stay from one that never
    # had a name. The listed actions store the current `version` without raising it.
    op.execute("""
        UPDATE reservation SET is_booker_erased = true
        WHERE is_unnamed AND version - 1 > (
            SELECT count(DISTINCT entry.version) FROM history_entry AS entry
            WHERE entry.reservation_id = reservation.id AND entry.version > 1
            AND entry.action NOT IN (
                'guest_added', 'guest_edited', 'guest_removed', 'payment_added', 'payment_removed',
                'charge_added', 'charge_edited', 'charge_voided', 'tax_corrected'
            )
        )
    """)
