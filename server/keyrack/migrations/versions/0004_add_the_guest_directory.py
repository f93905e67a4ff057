"""Add the guest directory"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "contact",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_key", sa.Text(), nullable=True),
        sa.Column("phone_key", sa.Text(), nullable=True),
        sa.Column("last_booked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_text(name)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["property.id"],
            name=op.f("contact_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("contact_pkey")),
    )
    op.create_index(
        op.f("contact_email_key_idx"),
        "contact",
        ["email_key"],
        unique=False,
        postgresql_where="email_key IS NOT NULL",
    )
    op.create_index(
        op.f("contact_phone_key_idx"),
        "contact",
        ["phone_key"],
        unique=False,
        postgresql_where="phone_key IS NOT NULL",
    )
    op.create_index(
        op.f("contact_property_id_last_booked_at_id_idx"),
        "contact",
        ["property_id", "last_booked_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("contact_property_id_search_text_idx"),
        "contact",
        ["property_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.add_column("guest", sa.Column("contact_id", sa.Uuid(), nullable=True))
    op.add_column("guest", sa.Column("document_digest", sa.Text(), nullable=True))
    op.create_index(op.f("guest_contact_id_idx"), "guest", ["contact_id"], unique=False)
    op.create_index(op.f("guest_document_digest_idx"), "guest", ["document_digest"], unique=False)
    op.create_foreign_key(
        op.f("guest_contact_id_fkey"),
        "guest",
        "contact",
        ["contact_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.add_column("reservation", sa.Column("contact_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("reservation_contact_id_idx"), "reservation", ["contact_id"], unique=False)
    op.create_foreign_key(
        op.f("reservation_contact_id_fkey"),
        "reservation",
        "contact",
        ["contact_id"],
        ["id"],
        ondelete="SET NULL",
    )
