"""Extend the status and contact indexes"""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.drop_index("reservation_property_id_status_idx", "reservation")
    op.create_index(
        "reservation_property_id_status_arrival_idx",
        "reservation",
        ["property_id", "status", "arrival"],
    )
    op.drop_index("contact_property_id_last_booked_at_id_idx", "contact")
    op.create_index(
        "contact_property_id_last_booked_at_id_idx",
        "contact",
        ["property_id", "last_booked_at", "id"],
        postgresql_include=["search_text"],
    )
