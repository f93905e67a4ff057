"""Add invites, password resets and the mail outbox"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "queued_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("encrypted_subject", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_body", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("queued_mail_pkey")),
    )
    op.create_index(
        op.f("queued_mail_next_attempt_at_idx"), "queued_mail", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "invite",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "staff", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_id"],
            ["user_account.id"],
            name=op.f("invite_inviter_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["property.id"],
            name=op.f("invite_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("invite_pkey")),
        sa.UniqueConstraint("code_digest", name=op.f("invite_code_digest_key")),
        sa.UniqueConstraint("property_id", "email", name=op.f("invite_property_id_email_key")),
    )
    op.create_index(op.f("invite_email_idx"), "invite", ["email"], unique=False)
    op.create_index(op.f("invite_inviter_id_idx"), "invite", ["inviter_id"], unique=False)
    op.create_table(
        "password_reset",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("password_reset_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("password_reset_pkey")),
        sa.UniqueConstraint("code_digest", name=op.f("password_reset_code_digest_key")),
    )
    op.add_column(
        "user_account", sa.Column("language", sa.Text(), server_default="en", nullable=False)
    )
