"""Add notifications"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"

ACCESS_EVENT_TRIGGERS = """
    CREATE FUNCTION publish_membership_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        PERFORM pg_notify('keyrack_events', json_build_object(
            'type', 'membership_changed', 'user_id', coalesce(NEW.user_id, OLD.user_id)
        )::text);
        RETURN NULL;
    END $$;

    CREATE TRIGGER publish_membership_change AFTER INSERT OR UPDATE OR DELETE ON membership
    FOR EACH ROW EXECUTE FUNCTION publish_membership_change();

    CREATE FUNCTION publish_device_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        PERFORM pg_notify('keyrack_events', json_build_object(
            'type', 'device_session_ended', 'device_session_id', OLD.id
        )::text);
        RETURN NULL;
    END $$;

    CREATE TRIGGER publish_device_session_end AFTER DELETE ON device_session
    FOR EACH ROW EXECUTE FUNCTION publish_device_session_end();
"""


def upgrade() -> None:
    op.create_table(
        "arrival_announcement",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("announced_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["property.id"],
            name=op.f("arrival_announcement_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("property_id", name=op.f("arrival_announcement_pkey")),
    )
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("disabled_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("mail_fallback", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("notification_preferences_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("notification_preferences_pkey")),
    )
    op.create_table(
        "device_token",
        sa.Column("device_session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["device_session_id"],
            ["device_session.id"],
            name=op.f("device_token_device_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("device_token_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_session_id", name=op.f("device_token_pkey")),
        sa.UniqueConstraint("token_hash", name=op.f("device_token_token_hash_key")),
    )
    op.create_index(op.f("device_token_user_id_idx"), "device_token", ["user_id"], unique=False)
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "new",
                "modified",
                "cancelled",
                "arrival_today",
                "double_booking",
                "feed_failing",
                "feed_empty",
                "import_summary",
                "registration_stopped",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("origin_session_id", sa.Uuid(), nullable=True),
        sa.Column("read", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["property.id"],
            name=op.f("notification_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservation.id"],
            name=op.f("notification_reservation_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("notification_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("notification_pkey")),
    )
    op.create_index(
        op.f("notification_mail_due_at_idx"),
        "notification",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("notification_property_id_idx"), "notification", ["property_id"], unique=False
    )
    op.create_index(
        op.f("notification_reservation_id_idx"), "notification", ["reservation_id"], unique=False
    )
    op.create_index(op.f("notification_sent_at_idx"), "notification", ["sent_at"], unique=False)
    op.create_index(
        "notification_unread_idx",
        "notification",
        ["user_id", "property_id", "origin_session_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("notification_user_id_sequence_number_idx"),
        "notification",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "pending_push",
        sa.Column("device_session_id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_session_id"],
            ["device_token.device_session_id"],
            name=op.f("pending_push_device_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notification.id"],
            name=op.f("pending_push_notification_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "device_session_id", "notification_id", name=op.f("pending_push_pkey")
        ),
    )
    op.create_index(
        op.f("pending_push_notification_id_idx"), "pending_push", ["notification_id"], unique=False
    )
    op.execute(ACCESS_EVENT_TRIGGERS)
