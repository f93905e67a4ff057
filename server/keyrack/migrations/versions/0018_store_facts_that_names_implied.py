"""Store facts that names implied"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    # PostgreSQL refuses to alter a table that has pending checks of deferred foreign keys.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    add_listed_guest_count()
    add_is_unnamed()
    add_channel_site()
    op.alter_column("calendar_feed", "listing_digest", new_column_name="snapshot_digest")
    op.add_column("idempotency_key", sa.Column("property_id", sa.Uuid()))
    op.add_column("idempotency_key", sa.Column("permission", sa.Text()))


def add_listed_guest_count() -> None:
    op.add_column(
        "reservation",
        sa.Column("listed_guest_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.drop_index("reservation_property_id_departure_idx", "reservation")
    op.execute("""
        UPDATE reservation SET listed_guest_count = listed.guest_count
        FROM (SELECT reservation_id, count(*) AS guest_count FROM guest GROUP BY 1) AS listed
        WHERE listed.reservation_id = reservation.id
    """)
    op.create_index(
        "reservation_property_id_departure_idx",
        "reservation",
        ["property_id", "departure"],
        postgresql_where="listed_guest_count > 0",
    )


def add_is_unnamed() -> None:
    op.add_column(
        "reservation",
        sa.Column("is_unnamed", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    # Every named guest has a contact_id, so the first condition also holds for a renamed channel.
    # Revision 0012 gave a feed's placeholder a contact once a phone number was added to it.
    op.execute("""
        UPDATE reservation SET is_unnamed = true
        FROM channel
        WHERE channel.id = channel_id AND (
            contact_id IS NULL
            OR main_guest_name = channel.name
            AND reservation.id IN (SELECT reservation_id FROM feed_event)
        )
    """)


def add_channel_site() -> None:
    op.add_column(
        "channel", sa.Column("site", sa.String(40), server_default="other", nullable=False)
    )
    op.execute(r"""
        UPDATE channel SET site = CASE
            WHEN name ~* 'airbnb' THEN 'airbnb'
            WHEN name ~* '^booking\M' THEN 'booking_com'
            WHEN name ~* 'vrbo|abritel|fewo|homeaway' THEN 'vrbo'
            WHEN name ~* 'expedia' THEN 'expedia'
            ELSE 'other'
        END
    """)
