"""Index the keys that imports match"""

from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_index(op.f("imported_row_fingerprint_idx"), "imported_row", ["fingerprint"])
    op.create_index(
        op.f("reservation_property_id_external_reference_idx"),
        "reservation",
        ["property_id", "external_reference"],
        postgresql_where="external_reference IS NOT NULL",
    )
