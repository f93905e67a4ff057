"""Add booking pages"""

from alembic import op

revision = "0040"
down_revision = "0039"


def upgrade() -> None:
    op.execute("""
        SET CONSTRAINTS ALL IMMEDIATE;
        CREATE TABLE booking_page (
            property_id uuid PRIMARY KEY REFERENCES property ON DELETE CASCADE,
            is_enabled boolean NOT NULL,
            slug text NOT NULL UNIQUE,
            headline jsonb NOT NULL,
            description jsonb NOT NULL,
            terms jsonb NOT NULL,
            confirms_instantly boolean NOT NULL,
            deposit_pct numeric(5, 2) NOT NULL,
            notice_days integer NOT NULL,
            free_cancellation_days integer,
            registration_number text NOT NULL,
            register_details text NOT NULL,
            hidden_unit_ids uuid[] NOT NULL,
            hidden_extra_ids uuid[] NOT NULL
        );
        CREATE TABLE unit_description (
            unit_id uuid PRIMARY KEY REFERENCES unit ON DELETE CASCADE,
            title jsonb NOT NULL,
            highlights jsonb NOT NULL,
            description jsonb NOT NULL
        );
        CREATE TABLE photo (
            id uuid PRIMARY KEY,
            property_id uuid NOT NULL REFERENCES property ON DELETE CASCADE,
            unit_id uuid REFERENCES unit ON DELETE CASCADE,
            sort_index integer NOT NULL,
            digest text NOT NULL
        );
        CREATE INDEX photo_property_id_idx ON photo (property_id);
        CREATE INDEX photo_unit_id_idx ON photo (unit_id);
        CREATE TABLE booking_order (
            id uuid PRIMARY KEY,
            property_id uuid NOT NULL REFERENCES property ON DELETE CASCADE,
            status varchar(40) NOT NULL,
            link_expires_at timestamptz NOT NULL,
            language text NOT NULL,
            selection jsonb NOT NULL,
            encrypted_booker bytea,
            total_amount numeric NOT NULL,
            accepted_terms text,
            ordered_at timestamptz
        );
        CREATE INDEX booking_order_property_id_idx ON booking_order (property_id);
        CREATE INDEX booking_order_status_idx ON booking_order (status) WHERE status <> 'answered';
        ALTER TABLE reservation
            ADD booking_order_id uuid REFERENCES booking_order ON DELETE SET NULL;
        CREATE INDEX reservation_booking_order_id_idx ON reservation (booking_order_id)
            WHERE booking_order_id IS NOT NULL
    """)
