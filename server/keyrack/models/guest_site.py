from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import Base
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation

DEFAULT_BRAND_COLOR = "#17455c"


class HostProfile(Base):
    """What guest pages and messages say about a property. Any text can be empty."""

    __tablename__ = "host_profile"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey(Property.id, ondelete="CASCADE"), primary_key=True
    )
    brand_color: Mapped[str] = mapped_column(server_default=DEFAULT_BRAND_COLOR)
    address: Mapped[str] = mapped_column(server_default="")
    directions: Mapped[str] = mapped_column(server_default="")
    phone: Mapped[str] = mapped_column(server_default="")
    # The Reply-To of mail to guests. It is set only once an owner has verified it.
    reply_address: Mapped[str | None]


class GuestLink(Base):
    """The secret link to a reservation's guest page. Deleting the row revokes it."""

    __tablename__ = "guest_link"

    reservation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Reservation.id, ondelete="CASCADE"), primary_key=True
    )
    # The link's token is this random value and a MAC of it, which is not stored.
    selector: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
