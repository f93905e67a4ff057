"""Add unit groups"""

from alembic import op

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.execute("""
        SET CONSTRAINTS ALL IMMEDIATE;
        CREATE TABLE unit_group (
            id uuid PRIMARY KEY,
            property_id uuid NOT NULL REFERENCES property ON DELETE CASCADE,
            name text NOT NULL,
            UNIQUE (property_id, name)
        );
        ALTER TABLE unit ADD unit_group_id uuid REFERENCES unit_group ON DELETE SET NULL;
        CREATE INDEX ON unit (unit_group_id);
        ALTER TABLE reservation ADD is_pinned boolean NOT NULL DEFAULT false
    """)
