"""Add calendar feeds"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "calendar_feed",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("export_token_hash", sa.Text(), nullable=False),
        sa.Column("encrypted_export_token", sa.LargeBinary(), nullable=False),
        sa.Column("last_exported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("encrypted_import_url", sa.LargeBinary(), nullable=True),
        sa.Column("bookings_only", sa.Boolean(), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("etag", sa.Text(), nullable=True),
        sa.Column("last_modified", sa.Text(), nullable=True),
        sa.Column("listing_digest", sa.Text(), nullable=True),
        sa.Column("reconcile_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_imported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "error_code",
            sa.Enum(
                "forbidden_address",
                "unreachable",
                "timeout",
                "not_found",
                "server_error",
                "too_large",
                "invalid_calendar",
                "invalid_events",
                name="feederrorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("failing_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_alerted", sa.Boolean(), nullable=False),
        sa.Column("empty_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "empty_question",
            sa.Enum("open", "answered", name="emptycalendarquestion", native_enum=False, length=40),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channel.id"],
            name=op.f("calendar_feed_channel_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["property.id"],
            name=op.f("calendar_feed_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["unit_id"], ["unit.id"], name=op.f("calendar_feed_unit_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("calendar_feed_pkey")),
        sa.UniqueConstraint("export_token_hash", name=op.f("calendar_feed_export_token_hash_key")),
        sa.UniqueConstraint(
            "unit_id", "channel_id", name=op.f("calendar_feed_unit_id_channel_id_key")
        ),
    )
    op.create_index(
        op.f("calendar_feed_channel_id_idx"), "calendar_feed", ["channel_id"], unique=False
    )
    op.create_index(
        op.f("calendar_feed_next_poll_at_idx"), "calendar_feed", ["next_poll_at"], unique=False
    )
    op.create_index(
        op.f("calendar_feed_property_id_idx"), "calendar_feed", ["property_id"], unique=False
    )
    op.create_table(
        "exported_range",
        sa.Column("feed_id", sa.Uuid(), nullable=False),
        sa.Column("arrival", sa.Date(), nullable=False),
        sa.Column("departure", sa.Date(), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["feed_id"],
            ["calendar_feed.id"],
            name=op.f("exported_range_feed_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "feed_id", "arrival", "departure", name=op.f("exported_range_pkey")
        ),
    )
    op.create_table(
        "feed_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("feed_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "reserved",
                "pending",
                "conflict",
                "dismissed",
                "closure",
                "echo",
                name="eventstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("uid", sa.Text(), nullable=True),
        sa.Column("booking_number", sa.Text(), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=True),
        sa.Column("arrival", sa.Date(), nullable=False),
        sa.Column("departure", sa.Date(), nullable=False),
        sa.Column("previous_arrival", sa.Date(), nullable=True),
        sa.Column("previous_departure", sa.Date(), nullable=True),
        sa.Column("reclassified", sa.Boolean(), nullable=False),
        sa.Column("exported", sa.Boolean(), nullable=False),
        sa.Column("missing_count", sa.Integer(), nullable=False),
        sa.Column("missing_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reservation_id", sa.Uuid(), nullable=True),
        sa.Column("block_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["block_id"], ["block.id"], name=op.f("feed_event_block_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["feed_id"],
            ["calendar_feed.id"],
            name=op.f("feed_event_feed_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["property.id"],
            name=op.f("feed_event_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservation.id"],
            name=op.f("feed_event_reservation_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("feed_event_pkey")),
        sa.UniqueConstraint("block_id", name=op.f("feed_event_block_id_key")),
        sa.UniqueConstraint("reservation_id", name=op.f("feed_event_reservation_id_key")),
    )
    op.create_index(op.f("feed_event_feed_id_idx"), "feed_event", ["feed_id"], unique=False)
    op.create_index(
        op.f("feed_event_property_id_departure_idx"),
        "feed_event",
        ["property_id", "departure"],
        unique=False,
    )
    op.add_column("block", sa.Column("channel_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("block_channel_id_idx"), "block", ["channel_id"], unique=False)
    op.create_foreign_key(
        op.f("block_channel_id_fkey"),
        "block",
        "channel",
        ["channel_id"],
        ["id"],
        ondelete="CASCADE",
    )
