"""A row of the access table. Each feature lists its rows in `tests/<feature>/access_cases.py`."""

from collections.abc import Callable
from dataclasses import dataclass

# The refusal that each kind of caller gets. A caller who is not listed succeeds.
PUBLIC = {}
SIGNED_IN = {"anonymous": 401}
MEMBERS = {"anonymous": 401, "non_member": 404}
OWNER_ONLY = {"anonymous": 401, "non_member": 404, "staff": 403}


@dataclass(frozen=True)
class AccessCase:
    """`build_request` takes the Hotel and returns the keyword arguments of a valid request.

    Its optional key `path_params` fills the placeholders of `route`.
    """

    route: str
    refusals: dict[str, int]
    build_request: Callable = lambda hotel: {}


def build_property_query(**params):
    return lambda hotel: {"params": {"propertyId": hotel.id, **params}}
