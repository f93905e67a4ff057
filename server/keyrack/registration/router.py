from typing import Annotated

from fastapi import APIRouter, Form, Query

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import PropertyId, RecordId
from keyrack.exports.csv_files import CsvDialect, CsvResponse
from keyrack.guests.models import Guest
from keyrack.guests.queries import build_guest_response
from keyrack.guests.schemas import GuestResponse
from keyrack.idempotency.dependency import RequestIdempotency
from keyrack.registration import (
    configuration,
    erasure,
    facilities,
    guest_actions,
    guest_book,
    monthly_reports,
    retention,
)
from keyrack.registration.schemas import (
    DeletionRecordResponse,
    ErasureRequest,
    FacilityReport,
    MonthOverview,
    MonthQuery,
    OptionsUpdate,
    RegistrationAccountUpdate,
    RegistrationSettings,
    ReportSubmission,
    RetentionStatus,
    UnitFacilityUpdate,
)
from keyrack.statistics.periods import RequestPeriod
from keyrack.units.models import Unit

router = APIRouter(tags=["registration"])


@router.post("/guests/{id}/register")
async def register_guest(guest_id: RecordId, access: RequestAccess) -> GuestResponse:
    """Report a guest to eTurizem, once. A refusal by the service is in `registrationStatus`."""
    scope, guest = await access.lock_record(Guest, guest_id)
    return build_guest_response(scope, await guest_actions.register_guest(scope, guest))


@router.post("/guests/{id}/mark-registered")
async def mark_guest_registered(guest_id: RecordId, access: RequestAccess) -> GuestResponse:
    """Close a failed registration that was resolved on the AJPES portal. Nothing is sent."""
    scope, guest = await access.lock_record(Guest, guest_id)
    await guest_actions.mark_guest_registered(scope, guest)
    return build_guest_response(scope, guest)


@router.get("/registration/settings")
async def get_registration_settings(
    property_id: PropertyId, access: RequestAccess
) -> RegistrationSettings:
    return await configuration.load_settings(access.get_owner_scope(property_id))


@router.put("/registration/settings")
async def update_registration_options(
    body: OptionsUpdate, access: RequestAccess
) -> RegistrationSettings:
    scope = access.get_owner_scope(body.property_id)
    await scope.lock_property()
    await configuration.update_options(scope, body)
    return await configuration.load_settings(scope)


@router.put("/registration/account")
async def save_registration_account(
    body: Annotated[RegistrationAccountUpdate, Form(media_type="multipart/form-data")],
    access: RequestAccess,
) -> RegistrationSettings:
    """Set up registration, or change its credentials. No secret is ever returned."""
    scope = access.get_owner_scope(body.property_id)
    certificate = None
    if body.certificate:
        certificate = await configuration.read_certificate(scope, body.certificate, body.passphrase)
    await scope.lock_property()
    await configuration.save_account(scope, body, certificate)
    return await configuration.load_settings(scope)


@router.put("/units/{id}/facility")
async def set_unit_facility(
    unit_id: RecordId, body: UnitFacilityUpdate, access: RequestAccess
) -> RegistrationSettings:
    scope, unit = await access.lock_record(Unit, unit_id)
    scope.require_owner()
    await facilities.set_unit_facility(scope, unit, body)
    return await configuration.load_settings(scope)


@router.get("/registration/monthly-report")
async def get_monthly_report(
    query: Annotated[MonthQuery, Query()], access: RequestAccess
) -> MonthOverview:
    """Read each facility's sent or proposed figures, and the month's tourist tax."""
    scope = access.get_owner_scope(query.property_id)
    return await monthly_reports.load_month_overview(scope, query.month)


@router.put("/registration/monthly-report")
async def send_monthly_report(body: ReportSubmission, access: RequestAccess) -> FacilityReport:
    """Send one facility's report. A refusal by the service is 422 `report_not_accepted`."""
    return await monthly_reports.send_report(access.get_owner_scope(body.property_id), body)


@router.get("/registration/guest-book", response_class=CsvResponse)
async def export_guest_book(
    property_id: PropertyId,
    access: RequestAccess,
    period: RequestPeriod,
    dialect: CsvDialect = CsvDialect.COMMA,
) -> CsvResponse:
    """Download the guests who arrived in a period, with their document numbers. Owner only."""
    return await guest_book.export_guest_book(access.get_owner_scope(property_id), period, dialect)


@router.get("/registration/retention")
async def get_retention_status(property_id: PropertyId, access: RequestAccess) -> RetentionStatus:
    return await retention.load_retention_status(access.get_owner_scope(property_id))


@router.post("/registration/erasures", status_code=201)
async def erase_guest_data(
    body: ErasureRequest, access: RequestAccess, idempotency: RequestIdempotency
) -> DeletionRecordResponse:
    """Erase the listed guests of the stays that ended in `lastYear` or earlier."""
    scope = access.get_owner_scope(body.property_id)
    return await idempotency.run_once(
        body,
        DeletionRecordResponse,
        lambda: erasure.erase_guest_data(scope, body.last_year, access.user.display_name),
    )
