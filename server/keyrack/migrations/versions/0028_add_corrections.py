"""Add corrections"""

from alembic import op

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.execute("""
        SET CONSTRAINTS ALL IMMEDIATE;
        ALTER TABLE reservation
            ADD check_out_undoable_until date,
            ADD released_unit_ids uuid[],
            ADD rebooked_as_id uuid REFERENCES reservation ON DELETE SET NULL;
        CREATE INDEX ON reservation (rebooked_as_id) WHERE rebooked_as_id IS NOT NULL;
        ALTER TABLE charge ADD voided_with_stay boolean NOT NULL DEFAULT false;
        CREATE TABLE check_out_snapshot (
            reservation_id uuid PRIMARY KEY REFERENCES reservation ON DELETE CASCADE,
            unit_ids uuid[] NOT NULL,
            night_prices numeric[] NOT NULL,
            total_price numeric NOT NULL,
            discount_amount numeric NOT NULL,
            discount_pct numeric(5, 2),
            price_estimated boolean NOT NULL,
            adults integer NOT NULL,
            children integer NOT NULL
        )
    """)
