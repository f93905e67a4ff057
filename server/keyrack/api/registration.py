from typing import Annotated

from fastapi import APIRouter, Form, Query

from keyrack.api.common.access import CanManageRegistration, CanRegisterGuests
from keyrack.api.common.dependencies import PropertyId, RecordId, RequestPeriod
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.workloads import FILE_TRANSFER, SLOW_WRITE
from keyrack.core.schemas import ItemList
from keyrack.integrations.eturizem import (
    cancellations,
    configuration,
    erasure,
    guest_actions,
    monthly_reports,
    retention,
)
from keyrack.integrations.eturizem.schemas import (
    DeletionRecordResponse,
    ErasureRequest,
    FacilityReport,
    MonthOverview,
    MonthQuery,
    OpenCancellation,
    OptionsUpdate,
    RegistrationAccountUpdate,
    RegistrationSettings,
    ReportSubmission,
    RetentionStatus,
    SerialNumberUpdate,
    UnitFacilityUpdate,
)
from keyrack.models.guests import Guest
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reports.exports import guest_book
from keyrack.reports.exports.csv_files import CsvDialect, CsvResponse
from keyrack.reports.guests import GuestResponse, build_guest_response

router = APIRouter(tags=["registration"], route_class=IdempotentRoute)


@router.post("/guests/{id}/register", dependencies=[SLOW_WRITE])
async def register_guest(guest_id: RecordId, access: CanRegisterGuests) -> GuestResponse:
    """Report a guest to eTurizem, once. A refusal by the service is in `registrationStatus`."""
    scope, _guest = await access.load_record(Guest, guest_id)
    return build_guest_response(scope, await guest_actions.register_guest(scope, guest_id))


@router.post("/guests/{id}/mark-registered", dependencies=[RUN_ONCE])
async def mark_guest_registered(guest_id: RecordId, access: CanRegisterGuests) -> GuestResponse:
    """Close a failed registration that was resolved on the AJPES portal. Nothing is sent."""
    async with access.change_record(Guest, guest_id) as (scope, guest):
        await guest_actions.mark_guest_registered(scope, guest)
    return build_guest_response(scope, guest)


@router.get("/reservations/{id}/registration-cancellations")
async def list_registration_cancellations(
    reservation_id: RecordId, access: CanRegisterGuests
) -> ItemList[OpenCancellation]:
    """List the cancellations of a stay's guests that wait, or that eTurizem recently rejected."""
    scope, _reservation = await access.load_record(Reservation, reservation_id)
    return ItemList(items=await cancellations.list_open_cancellations(scope, reservation_id))


@router.get("/registration/settings")
async def get_registration_settings(
    property_id: PropertyId, access: CanManageRegistration
) -> RegistrationSettings:
    return await configuration.load_registration_settings(access.get_scope(property_id))


@router.put("/registration/settings", dependencies=[RUN_ONCE])
async def update_registration_options(
    body: OptionsUpdate, access: CanManageRegistration
) -> RegistrationSettings:
    async with access.change_property(body.property_id) as scope:
        await configuration.update_options(scope, body)
    return await configuration.load_registration_settings(scope)


@router.put("/registration/account", dependencies=[RUN_ONCE])
async def save_registration_account(
    body: Annotated[RegistrationAccountUpdate, Form(media_type="multipart/form-data")],
    access: CanManageRegistration,
) -> RegistrationSettings:
    """Set up registration, or change its credentials. No secret is ever returned."""
    certificate = await configuration.read_certificate(
        access.get_scope(body.property_id), body.certificate, body.passphrase
    )
    async with access.change_property(body.property_id) as scope:
        await configuration.save_account(scope, body, certificate)
    return await configuration.load_registration_settings(scope)


@router.put("/registration/serial-number", dependencies=[RUN_ONCE])
async def confirm_serial_number(
    body: SerialNumberUpdate, access: CanManageRegistration
) -> RegistrationSettings:
    """Set a facility's next serial number. After a restore, sending waits for each facility's."""
    async with access.change_property(body.property_id) as scope:
        await configuration.confirm_serial_number(scope, body)
    return await configuration.load_registration_settings(scope)


@router.put("/units/{id}/facility", dependencies=[RUN_ONCE])
async def set_unit_facility(
    unit_id: RecordId, body: UnitFacilityUpdate, access: CanManageRegistration
) -> RegistrationSettings:
    async with access.change_record(Unit, unit_id) as (scope, unit):
        await configuration.set_unit_facility(scope, unit, body)
    return await configuration.load_registration_settings(scope)


@router.get("/registration/monthly-report")
async def get_monthly_report(
    query: Annotated[MonthQuery, Query()], access: CanManageRegistration
) -> MonthOverview:
    """Read each facility's sent or proposed figures, and the month's tourist tax."""
    scope = access.get_scope(query.property_id)
    return await monthly_reports.load_month_overview(scope, query.month)


@router.put("/registration/monthly-report", dependencies=[SLOW_WRITE])
async def send_monthly_report(
    body: ReportSubmission, access: CanManageRegistration
) -> FacilityReport:
    """Send one facility's report. A refusal by the service is 422 `report_not_accepted`."""
    return await monthly_reports.send_report(access.get_scope(body.property_id), body)


@router.get("/registration/guest-book", response_class=CsvResponse, dependencies=[FILE_TRANSFER])
async def export_guest_book(
    property_id: PropertyId,
    access: CanManageRegistration,
    period: RequestPeriod,
    dialect: CsvDialect = CsvDialect.COMMA,
) -> CsvResponse:
    """Download the guests who arrived in a period, with their document numbers. Owner only."""
    return await guest_book.export_guest_book(access.get_scope(property_id), period, dialect)


@router.get("/registration/retention")
async def get_retention_status(
    property_id: PropertyId, access: CanManageRegistration
) -> RetentionStatus:
    return await retention.load_retention_status(access.get_scope(property_id))


@router.post("/registration/erasures", status_code=201, dependencies=[SLOW_WRITE, RUN_ONCE])
async def erase_guest_data(
    body: ErasureRequest, access: CanManageRegistration
) -> DeletionRecordResponse:
    """Erase the listed guests and the bookers of the stays that ended in `lastYear` or earlier."""
    scope = access.get_scope(body.property_id)
    return await erasure.erase_guest_data(scope, body.last_year, access.caller.user.display_name)
