from decimal import Decimal
from enum import StrEnum
from typing import Literal

from sqlalchemy import Numeric, Text, UniqueConstraint, case, cast, false
from sqlalchemy.orm import Mapped, mapped_column

from keyrack.core.tables import PropertyRecord


class BookingSite(StrEnum):
    AIRBNB = "airbnb"
    BOOKING_COM = "booking_com"
    EXPEDIA = "expedia"
    VRBO = "vrbo"
    # The property's own booking page.
    WEBSITE = "website"
    OTHER = "other"


class Channel(PropertyRecord):
    __tablename__ = "channel"
    __table_args__ = (UniqueConstraint("property_id", "name"),)

    name: Mapped[str]
    site: Mapped[BookingSite] = mapped_column(server_default=BookingSite.OTHER.value)
    commission_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    # True if guests pay their accommodation to the channel. A reservation copies it when booked.
    collects_payment: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Exactly one channel per property: it takes the reservations that name no channel.
    is_default: Mapped[bool] = mapped_column(default=False)


# The kind decides a channel's colour and mark in the app.
ChannelKind = BookingSite | Literal["direct"]
CHANNEL_KIND = case((Channel.is_default, "direct"), else_=cast(Channel.site, Text))
