"""Add imports"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "listing_unit",
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("listing_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["unit_id"], ["unit.id"], name=op.f("listing_unit_unit_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("unit_id", "listing_key", name=op.f("listing_unit_pkey")),
    )
    op.create_table(
        "imported_row",
        sa.Column("reservation_id", sa.Uuid(), nullable=False),
        sa.Column("fingerprint", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservation.id"],
            name=op.f("imported_row_reservation_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("reservation_id", name=op.f("imported_row_pkey")),
    )
    op.create_table(
        "running_import",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("saved_count", sa.Integer(), nullable=False),
        sa.Column("total_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["property.id"],
            name=op.f("running_import_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("property_id", name=op.f("running_import_pkey")),
    )
