"""Add guest versions"""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.add_column("guest", sa.Column("version", sa.Integer(), server_default="1", nullable=False))
