"""The daily limit on a property's mail to guests. It starts again at the property's midnight."""

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import ApiError
from keyrack.models.guest_messages import GuestMailUsage


class MailQuotaError(ApiError):
    code = "mail_quota_exceeded"
    status_code = 429

    def __init__(self, quota: int) -> None:
        super().__init__(f"The daily quota of {quota} messages is used up.")


def get_daily_quota(scope: PropertyScope) -> int:
    return scope.context.settings.guest_mail_daily_quota


async def load_usage(scope: PropertyScope) -> GuestMailUsage:
    """Return today's counts, which are zero in an object outside the session."""
    today = scope.get_today()
    usage = await scope.session.get(GuestMailUsage, scope.property.id, populate_existing=True)
    # `day` is after today once the owner has chosen an earlier time zone.
    if usage and usage.day >= today:
        return usage
    return GuestMailUsage(
        property_id=scope.property.id, day=today, mail_count=0, visitor_mail_count=0
    )


async def count_remaining_mail(scope: PropertyScope) -> int:
    return max(get_daily_quota(scope) - (await load_usage(scope)).mail_count, 0)


async def require_remaining_mail(scope: PropertyScope) -> None:
    if await count_remaining_mail(scope) == 0:
        raise MailQuotaError(get_daily_quota(scope))


async def consume_quota(scope: LockedScope, *, is_to_visitor: bool) -> None:
    """Anonymous visitors can use half of the quota, so that they cannot silence the desk."""
    quota, usage = get_daily_quota(scope), await load_usage(scope)
    if usage.mail_count >= quota or (is_to_visitor and usage.visitor_mail_count * 2 >= quota):
        raise MailQuotaError(quota)
    usage.mail_count += 1
    usage.visitor_mail_count += is_to_visitor
    await scope.session.merge(usage)
    await scope.session.flush()
