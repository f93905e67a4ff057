"""Add stay discounts and rate edits"""

from alembic import op

revision = "0036"
down_revision = "0035"


def upgrade() -> None:
    op.execute("""
        SET CONSTRAINTS ALL IMMEDIATE;
        ALTER TABLE property
            ADD stay_discount_nights integer[] NOT NULL DEFAULT '{}',
            ADD stay_discount_pcts numeric[] NOT NULL DEFAULT '{}'
    """)
