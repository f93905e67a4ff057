"""A property's settings for mail to guests."""

from typing import Literal

from pydantic import Field
from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.accounts.properties.host_profile import load_host_profile
from keyrack.core.errors import InvalidFieldError
from keyrack.core.schemas import Schema
from keyrack.guest_messages.quota import get_daily_quota, load_usage
from keyrack.guest_messages.reply_address import find_pending_change
from keyrack.guest_messages.sending import require_reply_address
from keyrack.models.guest_messages import AutomaticMail, MessageKind

AutomaticKind = Literal[MessageKind.CONFIRMATION, MessageKind.ARRIVAL, MessageKind.THANKS]
DEFAULT_DAY_COUNTS = {MessageKind.CONFIRMATION: 0, MessageKind.ARRIVAL: 3, MessageKind.THANKS: 1}
MAX_DAY_COUNT = 30


class AutomaticMailResponse(Schema):
    kind: MessageKind
    is_enabled: bool
    day_count: int = Field(description="Before arrival or after departure; 0 for a confirmation.")


class PendingAddress(Schema):
    address: str
    is_undeliverable: bool = Field(description="The mail with its code could not be sent.")


class MessageSettings(Schema):
    reply_address: str | None = Field(description="Null until an owner has verified one.")
    pending_address: PendingAddress | None = Field(description="It waits for its mailed code.")
    daily_quota: int
    mail_count_today: int
    automatic_mails: list[AutomaticMailResponse]


async def load_automatic_mails(scope: PropertyScope) -> dict[MessageKind, AutomaticMail]:
    """A kind without a stored row gets its default, which is not in the session."""
    property_id = scope.property.id
    rows = await scope.session.scalars(select(AutomaticMail).filter_by(property_id=property_id))
    return {
        kind: AutomaticMail(property_id=property_id, kind=kind, day_count=day_count)
        for kind, day_count in DEFAULT_DAY_COUNTS.items()
    } | {row.kind: row for row in rows}


async def load_message_settings(scope: PropertyScope) -> MessageSettings:
    return MessageSettings(
        reply_address=(await load_host_profile(scope)).reply_address,
        pending_address=await find_pending_change(scope),
        daily_quota=get_daily_quota(scope),
        mail_count_today=(await load_usage(scope)).mail_count,
        automatic_mails=[
            AutomaticMailResponse(
                kind=kind, is_enabled=rule.enabled_at is not None, day_count=rule.day_count
            )
            for kind, rule in (await load_automatic_mails(scope)).items()
        ],
    )


async def change_automatic_mail(
    scope: LockedScope, kind: MessageKind, *, is_enabled: bool | None, day_count: int | None
) -> None:
    """None keeps the stored value."""
    rule = (await load_automatic_mails(scope))[kind]
    if day_count is not None:
        if kind is MessageKind.CONFIRMATION:
            raise InvalidFieldError("dayCount", "invalid", "A confirmation takes no dayCount.")
        rule.day_count = day_count
    if is_enabled:
        await require_reply_address(scope)
        rule.enabled_at = rule.enabled_at or scope.get_current_time()
    elif is_enabled is False:
        rule.enabled_at = None
    scope.session.add(rule)
