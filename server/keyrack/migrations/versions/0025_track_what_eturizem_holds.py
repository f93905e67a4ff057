"""Track what eTurizem holds"""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    # PostgreSQL refuses to alter a table that has pending checks of deferred foreign keys.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    add_serial_confirmation()
    add_is_reported()
    add_counted_figures()
    add_booker_erasure()


def add_serial_confirmation() -> None:
    op.create_table(
        "serial_confirmation",
        sa.Column(
            "property_id",
            sa.Uuid(),
            sa.ForeignKey("property.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("facility_id", sa.Integer(), primary_key=True),
        sa.Column("stamp", sa.Text(), nullable=False),
        prefixes=["UNLOGGED"],
    )
    op.execute("""
        INSERT INTO serial_confirmation
        SELECT property_id, facility_id, oid || '/' || pg_current_xact_id()::xid
        FROM pg_database, (
            SELECT property_id, facility_id FROM registration_account
            UNION SELECT property_id, facility_id FROM unit_facility
            UNION SELECT property_id, facility_id FROM serial_counter
        ) AS facility
        WHERE datname = current_database()
    """)


def add_is_reported() -> None:
    op.add_column(
        "guest", sa.Column("is_reported", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
    op.execute("""
        UPDATE guest SET is_reported = true
        FROM guest_record WHERE guest_id = guest.id AND is_possibly_stored
    """)


def add_counted_figures() -> None:
    for name in ("sold_night_count", "open_day_count"):
        op.add_column("monthly_report", sa.Column(f"counted_{name}", sa.Integer()))
    op.execute("""
        UPDATE monthly_report
        SET counted_sold_night_count = sold_night_count, counted_open_day_count = open_day_count
    """)
    for name in ("sold_night_count", "open_day_count"):
        op.alter_column("monthly_report", f"counted_{name}", nullable=False)


def add_booker_erasure() -> None:
    op.add_column(
        "deletion_record",
        sa.Column("booker_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column("reservation", sa.Column("booker_kept_until", sa.Date()))
    op.create_index(
        "reservation_booker_data_idx",
        "reservation",
        ["property_id", "departure"],
        postgresql_include=["contact_id", "booker_kept_until"],
        postgresql_where="NOT is_unnamed OR phone IS NOT NULL OR email IS NOT NULL",
    )
