from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.models import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counter"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
