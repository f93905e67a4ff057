"""Add stay times, party prices, booking dates and guest links"""

from alembic import op

revision = "0033"
down_revision = "0032"


def upgrade() -> None:
    op.execute("""
        SET CONSTRAINTS ALL IMMEDIATE;
        ALTER TABLE property
            ADD check_in_time time NOT NULL DEFAULT '15:00',
            ADD check_out_time time NOT NULL DEFAULT '11:00',
            ADD service_interval_nights integer;
        ALTER TABLE unit
            ADD included_guests integer,
            ADD extra_adult_price numeric NOT NULL DEFAULT 0,
            ADD extra_child_price numeric NOT NULL DEFAULT 0;
        ALTER TABLE reservation
            ADD checked_out_at timestamptz,
            ADD guest_language text,
            ADD cleaning_note text NOT NULL DEFAULT '',
            ADD booked_on date,
            ADD cancelled_on date;
        ALTER TABLE contact
            ADD language text,
            ADD note text NOT NULL DEFAULT '',
            ADD version integer NOT NULL DEFAULT 1;
        CREATE TABLE host_profile (
            property_id uuid PRIMARY KEY REFERENCES property ON DELETE CASCADE,
            brand_color text NOT NULL DEFAULT '#17455c',
            address text NOT NULL DEFAULT '',
            directions text NOT NULL DEFAULT '',
            phone text NOT NULL DEFAULT '',
            reply_address text
        );
        CREATE TABLE guest_link (
            reservation_id uuid PRIMARY KEY REFERENCES reservation ON DELETE CASCADE,
            selector text NOT NULL UNIQUE,
            created_at timestamptz NOT NULL
        )
    """)
