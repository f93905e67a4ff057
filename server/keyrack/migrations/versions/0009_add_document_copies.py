"""Add document copies"""

from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    # Names the database's directory of stored files. A restored backup keeps the value.
    op.execute(f"""
        CREATE FUNCTION get_installation_id() RETURNS uuid
        LANGUAGE sql IMMUTABLE
        RETURN '{uuid4()}'::uuid
    """)
    op.create_table(
        "document_copy",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("guest_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_file_key", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["guest_id"], ["guest.id"], name=op.f("document_copy_guest_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["property.id"],
            name=op.f("document_copy_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("document_copy_pkey")),
        sa.UniqueConstraint("guest_id", name=op.f("document_copy_guest_id_key")),
    )
    op.create_index(
        op.f("document_copy_property_id_idx"), "document_copy", ["property_id"], unique=False
    )
