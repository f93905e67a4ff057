"""Lower the fill factor of day rates"""

from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.execute("ALTER TABLE day_rate SET (fillfactor = 45)")
