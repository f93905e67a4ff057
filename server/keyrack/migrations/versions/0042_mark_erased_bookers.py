"""Mark erased bookers"""

import sqlalchemy as sa
from alembic import op

revision = "0042"
down_revision = "0041"


def upgrade() -> None:
    op.add_column(
        "reservation",
        sa.Column("is_booker_erased", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
