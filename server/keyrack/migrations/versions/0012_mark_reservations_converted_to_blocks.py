"""Mark reservations converted to blocks"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column(
        "reservation",
        sa.Column("converted_to_block", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
