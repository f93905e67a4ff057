import pytest
from fastapi import APIRouter

from keyrack.accounts.access.permissions import PERMISSIONS_BY_ROLE
from keyrack.api.common.access import check_access_declarations
from keyrack.core.errors import StartupError
from keyrack.models.properties import Role


def test_route_without_an_access_declaration_is_refused():
    router = APIRouter()
    router.add_api_route("/undeclared", lambda: None, name="read_undeclared")

    with pytest.raises(StartupError, match="read_undeclared"):
        check_access_declarations(router)


def test_every_role_has_its_permissions_listed():
    assert set(PERMISSIONS_BY_ROLE) == set(Role)
