"""Store imported values and mapped statuses"""

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    op.add_column("imported_row", sa.Column("total_price", sa.Numeric(), nullable=True))
    op.add_column("imported_row", sa.Column("party_size", sa.Integer(), nullable=True))
    op.add_column("imported_row", sa.Column("status", sa.String(40), nullable=True))
    op.create_table(
        "mapped_status",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("status_key", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["property.id"],
            name=op.f("mapped_status_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("property_id", "status_key", name=op.f("mapped_status_pkey")),
    )
