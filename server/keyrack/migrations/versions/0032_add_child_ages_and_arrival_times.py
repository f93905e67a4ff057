"""Add child ages and arrival times"""

from alembic import op

revision = "0032"
down_revision = "0031"


def upgrade() -> None:
    op.execute("""
        SET CONSTRAINTS ALL IMMEDIATE;
        ALTER TABLE reservation
            ADD child_ages integer[] NOT NULL DEFAULT '{}',
            ADD arrival_time time
    """)
