"""Add stay discounts and rate edits"""

revision = "0036"
down_revision = "0035"


def upgrade() -> None:
    pass
