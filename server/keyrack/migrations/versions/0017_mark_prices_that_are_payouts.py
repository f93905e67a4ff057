"""Mark prices that are payouts"""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.add_column(
        "reservation",
        sa.Column("price_is_payout", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    # An import did not store its file's layout. Airbnb's confirmation codes start with HM.
    op.execute("""
        UPDATE reservation SET price_is_payout = true
        FROM imported_row
        WHERE imported_row.reservation_id = reservation.id
            AND starts_with(external_reference, 'HM') AND commission_pct = 0 AND NOT price_estimated
    """)
