"""Add reservation groups"""

from alembic import op

revision = "0031"
down_revision = "0030"


def upgrade() -> None:
    op.execute("""
        SET CONSTRAINTS ALL IMMEDIATE;
        CREATE TABLE reservation_group (
            id uuid PRIMARY KEY,
            property_id uuid NOT NULL REFERENCES property ON DELETE CASCADE,
            name text NOT NULL
        );
        CREATE INDEX ON reservation_group (property_id);
        ALTER TABLE reservation ADD group_id uuid REFERENCES reservation_group ON DELETE SET NULL;
        CREATE INDEX ON reservation (group_id) WHERE group_id IS NOT NULL
    """)
