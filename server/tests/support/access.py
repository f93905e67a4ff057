"""A row of the access table. Each feature lists its rows in `tests/<feature>/access_cases.py`."""

from collections.abc import Callable
from dataclasses import dataclass
from importlib import import_module
from pathlib import Path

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

    def send_request(self, caller, path_params=None, **options):
        method, path = self.route.split()
        return caller.request(method, path.format(**(path_params or {})), **options)


def load_access_cases():
    return [
        case
        for path in sorted(Path(__file__).parents[1].glob("*/access_cases.py"))
        for case in import_module(f"tests.{path.parent.name}.access_cases").ACCESS_CASES
    ]


def build_property_query(**params):
    return lambda hotel: {"params": {"propertyId": hotel.id, **params}}
