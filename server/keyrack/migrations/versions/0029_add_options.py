"""Add options"""

from alembic import op

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    op.execute("""
        SET CONSTRAINTS ALL IMMEDIATE;
        ALTER TABLE reservation
            ADD hold_until timestamptz,
            ADD hold_reminder_at timestamptz,
            ADD requested_deposit numeric,
            ADD CONSTRAINT reservation_hold_check
                CHECK (status <> 'tentative' OR hold_until IS NOT NULL);
        CREATE INDEX ON reservation (hold_until) WHERE status = 'tentative'
    """)
