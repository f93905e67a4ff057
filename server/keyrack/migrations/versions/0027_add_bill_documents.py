"""Add bill documents"""

from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE billing_profile (
            property_id uuid PRIMARY KEY REFERENCES property ON DELETE CASCADE,
            company_name text NOT NULL,
            street text NOT NULL,
            town text NOT NULL,
            vat_id text NOT NULL,
            iban text NOT NULL,
            accommodation_vat_pct numeric(5, 2) NOT NULL,
            footer text NOT NULL,
            logo_png bytea
        );
        CREATE TABLE bill_details (
            reservation_id uuid PRIMARY KEY REFERENCES reservation ON DELETE CASCADE,
            payer_name text NOT NULL,
            payer_street text NOT NULL,
            payer_town text NOT NULL,
            payer_vat_id text NOT NULL,
            invoice_number text NOT NULL
        )
    """)
