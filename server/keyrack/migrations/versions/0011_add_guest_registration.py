"""Add guest registration"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "deletion_record",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("last_year", sa.Integer(), nullable=False),
        sa.Column("guest_count", sa.Integer(), nullable=False),
        sa.Column("user_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["property_id"], ["property.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("deletion_record_property_id_idx"), "deletion_record", ["property_id"])
    op.create_table(
        "monthly_report",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("facility_id", sa.Integer(), nullable=False),
        sa.Column("operating_status", sa.Integer(), nullable=False),
        sa.Column("extra_bed_count", sa.Integer(), nullable=False),
        sa.Column("sold_night_count", sa.Integer(), nullable=False),
        sa.Column("open_day_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("package_guid", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["property_id"], ["property.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("property_id", "month", "facility_id"),
    )
    op.create_table(
        "registration_account",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_password", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_certificate", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_key_password", sa.LargeBinary(), nullable=False),
        sa.Column("certificate_name", sa.Text(), nullable=False),
        sa.Column("certificate_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("facility_id", sa.Integer(), nullable=False),
        sa.Column("register_at_check_in", sa.Boolean(), nullable=False),
        sa.Column("stop_problem", sa.String(40), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["property_id"], ["property.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("property_id"),
    )
    op.create_table(
        "serial_counter",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("facility_id", sa.Integer(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("next_serial_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["property_id"], ["property.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("property_id", "facility_id", "year"),
    )
    op.create_table(
        "tax_rate",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("partial_pct", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["property_id"], ["property.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("property_id", "valid_from"),
    )
    op.create_table(
        "unit_facility",
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("facility_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["unit_id"], ["unit.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("unit_id"),
    )
    op.create_index(op.f("unit_facility_property_id_idx"), "unit_facility", ["property_id"])
    op.create_table(
        "guest_record",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=False),
        sa.Column("guest_id", sa.Uuid(), nullable=True),
        sa.Column("facility_id", sa.Integer(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("serial_number", sa.Integer(), nullable=False),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("encrypted_row", sa.LargeBinary(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("is_possibly_stored", sa.Boolean(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rejected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("package_guid", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["guest_id"], ["guest.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["property_id"], ["property.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["reservation_id"], ["reservation.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("guest_id"),
        sa.UniqueConstraint("property_id", "year", "facility_id", "serial_number"),
    )
    op.create_index(
        op.f("guest_record_next_attempt_at_idx"),
        "guest_record",
        ["next_attempt_at"],
        postgresql_where="next_attempt_at IS NOT NULL",
    )
    op.create_index(
        op.f("guest_record_property_id_rejected_at_idx"),
        "guest_record",
        ["property_id", "rejected_at"],
        postgresql_where="rejected_at IS NOT NULL",
    )
    op.create_index(op.f("guest_record_reservation_id_idx"), "guest_record", ["reservation_id"])
    op.add_column("guest", sa.Column("document_kind", sa.String(40), nullable=True))
    op.add_column("guest", sa.Column("registration_problem", sa.String(40), nullable=True))
    op.add_column("guest", sa.Column("registration_error_code", sa.Text(), nullable=True))
    op.add_column(
        "guest",
        sa.Column(
            "registration_pending", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )
    op.add_column(
        "guest", sa.Column("registration_due_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("guest", sa.Column("tax_category", sa.Integer(), nullable=True))
    op.create_index(
        op.f("guest_property_id_registration_due_at_idx"),
        "guest",
        ["property_id", "registration_due_at"],
        postgresql_where="registration_due_at IS NOT NULL",
    )
    op.add_column("property", sa.Column("registration_username", sa.Text(), nullable=True))
    op.add_column(
        "property",
        sa.Column(
            "registration_enabled", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )
    op.add_column(
        "reservation",
        sa.Column("erased_tax_amount", sa.Numeric(), server_default="0", nullable=False),
    )
    op.add_column(
        "reservation",
        sa.Column("erased_municipal_amount", sa.Numeric(), server_default="0", nullable=False),
    )
    op.create_index(
        op.f("reservation_property_id_departure_idx"),
        "reservation",
        ["property_id", "departure"],
        postgresql_where="guest_names <> ''",
    )
