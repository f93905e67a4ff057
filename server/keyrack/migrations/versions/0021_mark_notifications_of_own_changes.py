"""Mark notifications of own changes"""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column(
        "notification",
        sa.Column("is_own_change", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.drop_index("notification_unread_idx", "notification")
    op.create_index(
        "notification_unread_idx",
        "notification",
        ["user_id", "property_id", "origin_session_id"],
        postgresql_include=["is_own_change", "sent_at"],
        postgresql_where=sa.text("NOT read"),
    )
    op.execute("""
        UPDATE notification SET is_own_change = true
        FROM device_session
        WHERE device_session.id = origin_session_id
            AND device_session.user_id = notification.user_id
    """)
