"""A property's length-of-stay discounts."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Annotated

from pydantic import Field

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.errors import InvalidFieldError, VersionConflictError
from keyrack.core.money import Percentage
from keyrack.core.schemas import Schema
from keyrack.models.properties import Property
from keyrack.models.reservations import MAX_NIGHT_COUNT

MAX_STAY_DISCOUNT_COUNT = 5


class StayDiscount(Schema):
    min_nights: int = Field(ge=2, le=MAX_NIGHT_COUNT)
    pct: Annotated[Percentage, Field(gt=0, lt=100)]


def list_stay_discounts(property: Property) -> list[StayDiscount]:
    tiers = zip(property.stay_discount_nights, property.stay_discount_pcts, strict=True)
    return [StayDiscount(min_nights=min_nights, pct=pct) for min_nights, pct in tiers]


def find_discount_pct(property: Property, night_count: int) -> Decimal | None:
    """Return the highest percentage for which a stay of `night_count` nights qualifies."""
    tiers = zip(property.stay_discount_nights, property.stay_discount_pcts, strict=True)
    return max((pct for min_nights, pct in tiers if night_count >= min_nights), default=None)


def replace_stay_discounts(
    scope: LockedScope,
    discounts: Sequence[StayDiscount],
    previous_discounts: list[StayDiscount] | None,
) -> None:
    """Existing reservations keep their prices."""
    stored_discounts = list_stay_discounts(scope.property)
    if previous_discounts not in (None, stored_discounts):
        raise VersionConflictError(
            "previousItems are not the stored discounts.", latest_items=stored_discounts
        )
    pcts_by_min_nights: dict[int, Decimal] = {}
    for index, discount in enumerate(discounts):
        if discount.min_nights in pcts_by_min_nights:
            raise InvalidFieldError(
                f"items.{index}.minNights",
                "duplicate_night_count",
                f"minNights ({discount.min_nights}) is in more than one item.",
            )
        pcts_by_min_nights[discount.min_nights] = discount.pct
    night_counts = sorted(pcts_by_min_nights)
    scope.property.stay_discount_nights = night_counts
    scope.property.stay_discount_pcts = [pcts_by_min_nights[count] for count in night_counts]
