"""Renew serial confirmations, keep a group's payer and mark returned feed events"""

from alembic import op

revision = "0041"
down_revision = "0040"

LAST_ACTIVITY_SQL = """
    SELECT coalesce(
        greatest(
            (SELECT created_at FROM history_entry ORDER BY id DESC LIMIT 1),
            (SELECT max(last_imported_at) FROM calendar_feed),
            (SELECT max(created_at) FROM device_session)
        ),
        now()
    )
"""


def upgrade() -> None:
    # Restoring an earlier release's backup also ends here, so the confirmations get the data's age.
    # A constant default leaves each row's `xmin` as it is, unlike an UPDATE.
    last_activity = op.get_bind().exec_driver_sql(LAST_ACTIVITY_SQL).scalar_one()
    op.execute(f"""
        SET CONSTRAINTS ALL IMMEDIATE;
        ALTER TABLE serial_confirmation
            ADD renewed_at timestamptz NOT NULL DEFAULT '{last_activity.isoformat()}';
        ALTER TABLE serial_confirmation ALTER renewed_at SET DEFAULT now();
        ALTER TABLE reservation_group ADD payer_reservation_id uuid;
        ALTER TABLE feed_event ADD is_return_unconfirmed boolean NOT NULL DEFAULT false
    """)
    # By default a table is analyzed after a tenth of it has changed. Until then, PostgreSQL would
    # expect one row of a property that is new on a large server.
    for table_name in ("reservation", "night", "contact", "guest", "charge", "payment", "tax_line"):
        op.execute(f"""
            ALTER TABLE {table_name}
            SET (autovacuum_analyze_threshold = 200, autovacuum_analyze_scale_factor = 0.001)
        """)
