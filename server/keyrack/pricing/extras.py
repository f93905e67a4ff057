"""The price list of extras."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.core.errors import ApiError
from keyrack.core.fields import validate_unique_name
from keyrack.core.money import validate_amount
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.channels import Channel
from keyrack.models.extras import Extra, ExtraCategory, ExtraIcon, PricingUnit
from keyrack.models.units import Unit

MAX_EXTRAS_PER_PROPERTY = 100
EXTRAS_QUERY = (
    select(Extra)
    .filter_by(property_id=bindparam("property_id"))
    .order_by(func.normalize_text(Extra.name))
)


class ExtraLimitError(ApiError):
    code = "extra_limit_reached"


@dataclass(frozen=True, kw_only=True)
class ExtraInput:
    name: str
    icon: ExtraIcon
    price: Decimal
    vat_pct: Decimal
    pricing_unit: PricingUnit
    counts_children: bool
    category: ExtraCategory
    is_automatic: bool
    unit_ids: list[UUID] | None
    channel_ids: list[UUID] | None


async def list_extras(scope: PropertyScope) -> Sequence[Extra]:
    result = await execute_prepared(scope.session, EXTRAS_QUERY, {"property_id": scope.property.id})
    return result.scalars().all()


def filter_automatic_extras(
    extras: Sequence[Extra], unit_id: UUID, channel_id: UUID
) -> list[Extra]:
    """Return those of `extras` that a reservation in `unit_id` from `channel_id` is charged."""
    return [
        extra
        for extra in extras
        if extra.is_automatic
        and (extra.unit_ids is None or unit_id in extra.unit_ids)
        and (extra.channel_ids is None or channel_id in extra.channel_ids)
    ]


async def create_extra(scope: LockedScope, values: ExtraInput) -> Extra:
    extras = await list_extras(scope)
    if len(extras) >= MAX_EXTRAS_PER_PROPERTY:
        raise ExtraLimitError(f"A property has at most {MAX_EXTRAS_PER_PROPERTY} extras.")
    extra = Extra(property_id=scope.property.id)
    await apply_extra_input(scope, extra, values, extras)
    scope.session.add(extra)
    await scope.session.flush()
    return extra


async def update_extra(scope: LockedScope, extra: Extra, values: ExtraInput) -> None:
    await apply_extra_input(scope, extra, values, await list_extras(scope))


async def delete_extra(scope: LockedScope, extra: Extra) -> None:
    await scope.session.delete(extra)


async def apply_extra_input(
    scope: PropertyScope, extra: Extra, values: ExtraInput, extras: Sequence[Extra]
) -> None:
    validate_unique_name(values.name, [other.name for other in extras if other is not extra])
    # A stored id is not checked again, because its unit or channel may have been deleted.
    for unit_id in set(values.unit_ids or []).difference(extra.unit_ids or []):
        await scope.load_referenced_record(Unit, unit_id, field="unitIds")
    for channel_id in set(values.channel_ids or []).difference(extra.channel_ids or []):
        await scope.load_referenced_record(Channel, channel_id, field="channelIds")
    for name, value in vars(values).items():
        setattr(extra, name, value)
    extra.price = validate_amount(values.price, scope.property.currency, field="price")
