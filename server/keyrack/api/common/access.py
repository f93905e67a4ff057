"""The dependencies with which a route declares who may call it."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.routing import APIRoute, APIWebSocketRoute
from fastapi.security import APIKeyHeader, HTTPAuthorizationCredentials, HTTPBearer

from keyrack.accounts.access.caller import Caller, PropertyAccess, load_caller
from keyrack.accounts.access.permissions import Permission
from keyrack.api.common.dependencies import RequestContext, RequestSession
from keyrack.api.common.workloads import admit_caller
from keyrack.core.errors import StartupError, UnauthorizedError
from keyrack.messaging.notifications.devices import Device, load_device

BEARER_HEADER = HTTPBearer(auto_error=False)
DEVICE_TOKEN_HEADER = APIKeyHeader(
    name="X-Device-Token", scheme_name="DeviceToken", auto_error=False
)


async def authenticate_user(
    request: Request,
    context: RequestContext,
    session: RequestSession,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(BEARER_HEADER)],
) -> AsyncIterator[Caller]:
    if bearer is None:
        raise UnauthorizedError("The Authorization header must carry a bearer token.")
    caller = await load_caller(context, session, bearer.credentials)
    async with admit_caller(request, caller) as admitted_caller:
        yield admitted_caller


async def authenticate_device(
    session: RequestSession, token: Annotated[str | None, Depends(DEVICE_TOKEN_HEADER)]
) -> Device:
    if token is None:
        raise UnauthorizedError("The X-Device-Token header is required.")
    return await load_device(session, token)


async def allow_anonymous_caller() -> None:
    """Declare a route that needs no credential, or that reads one from its own parameters."""


PUBLIC = Depends(allow_anonymous_caller)
# For a route that reaches only the user's own data.
SignedInCaller = Annotated[Caller, Depends(authenticate_user, scope="function")]
RegisteredDevice = Annotated[Device, Depends(authenticate_device)]


@dataclass(frozen=True)
class RequiredPermission:
    permission: Permission

    async def __call__(self, caller: SignedInCaller) -> PropertyAccess:
        return PropertyAccess(caller, self.permission)


CanViewInventory = Annotated[PropertyAccess, Depends(RequiredPermission(Permission.VIEW_INVENTORY))]
CanViewReservations = Annotated[
    PropertyAccess, Depends(RequiredPermission(Permission.VIEW_RESERVATIONS))
]
CanEditReservations = Annotated[
    PropertyAccess, Depends(RequiredPermission(Permission.EDIT_RESERVATIONS))
]
CanEditGuests = Annotated[PropertyAccess, Depends(RequiredPermission(Permission.EDIT_GUESTS))]
CanRegisterGuests = Annotated[
    PropertyAccess, Depends(RequiredPermission(Permission.REGISTER_GUESTS))
]
CanRecordPayments = Annotated[
    PropertyAccess, Depends(RequiredPermission(Permission.RECORD_PAYMENTS))
]
CanEditCharges = Annotated[PropertyAccess, Depends(RequiredPermission(Permission.EDIT_CHARGES))]
CanSettleStays = Annotated[PropertyAccess, Depends(RequiredPermission(Permission.SETTLE_STAYS))]
CanLeaveProperty = Annotated[PropertyAccess, Depends(RequiredPermission(Permission.LEAVE_PROPERTY))]
CanViewRevenue = Annotated[PropertyAccess, Depends(RequiredPermission(Permission.VIEW_REVENUE))]
CanImportReservations = Annotated[
    PropertyAccess, Depends(RequiredPermission(Permission.IMPORT_RESERVATIONS))
]
CanManageBlocks = Annotated[PropertyAccess, Depends(RequiredPermission(Permission.MANAGE_BLOCKS))]
CanManageChannels = Annotated[
    PropertyAccess, Depends(RequiredPermission(Permission.MANAGE_CHANNELS))
]
CanManageCleaning = Annotated[
    PropertyAccess, Depends(RequiredPermission(Permission.MANAGE_CLEANING))
]
CanManageProperty = Annotated[
    PropertyAccess, Depends(RequiredPermission(Permission.MANAGE_PROPERTY))
]
CanManageRates = Annotated[PropertyAccess, Depends(RequiredPermission(Permission.MANAGE_RATES))]
CanManageRegistration = Annotated[
    PropertyAccess, Depends(RequiredPermission(Permission.MANAGE_REGISTRATION))
]
CanManageTeam = Annotated[PropertyAccess, Depends(RequiredPermission(Permission.MANAGE_TEAM))]
CanManageUnits = Annotated[PropertyAccess, Depends(RequiredPermission(Permission.MANAGE_UNITS))]


def check_access_declarations(router: APIRouter) -> None:
    """Refuse to serve a route that has none of this module's dependencies."""
    declarations = (allow_anonymous_caller, authenticate_user, authenticate_device)
    for route in router.routes:
        assert isinstance(route, APIRoute | APIWebSocketRoute)
        calls = [dependency.call for dependency in route.dependant.dependencies]
        if not any(call in declarations or isinstance(call, RequiredPermission) for call in calls):
            raise StartupError(f"Route {route.name} does not declare who may call it.")
