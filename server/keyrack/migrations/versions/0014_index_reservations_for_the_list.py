"""Index reservations for the list"""

from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_index("reservation_property_id_idx", "reservation", ["property_id"])
    op.create_index(
        "reservation_unit_id_property_id_idx",
        "reservation",
        ["unit_id", "property_id"],
        postgresql_include=["id"],
    )
    op.drop_index("reservation_unit_id_idx", "reservation")
