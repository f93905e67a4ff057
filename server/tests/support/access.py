"""A row of the access table. Each test directory lists its rows in `access_cases.py`."""

from collections.abc import Callable
from dataclasses import dataclass
from importlib import import_module
from pathlib import Path

from keyrack.models.properties import Role


def admit_roles(*roles):
    """A role that is not named is refused, so a new role starts without access to any route."""
    return {"anonymous": 401, "non_member": 404} | {
        role.value: 403 for role in Role if role not in roles
    }


# The refusal that each kind of caller gets. A caller who is not listed succeeds.
PUBLIC = {}
SIGNED_IN = {"anonymous": 401}
ALL_MEMBERS = admit_roles(*Role)
OWNER_AND_STAFF = admit_roles(Role.OWNER, Role.STAFF)
OWNER_ONLY = admit_roles(Role.OWNER)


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
    server_directory = Path(__file__).parents[2]
    paths = sorted(server_directory.glob("tests/**/access_cases.py"))
    module_names = [
        ".".join(path.relative_to(server_directory).with_suffix("").parts) for path in paths
    ]
    return [case for name in module_names for case in import_module(name).ACCESS_CASES]


def build_property_query(**params):
    return lambda hotel: {"params": {"propertyId": hotel.id, **params}}
