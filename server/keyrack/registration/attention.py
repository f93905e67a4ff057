"""The Dashboard's attention items about registration."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select

from keyrack.access.scope import PropertyScope
from keyrack.core.dates import ONE_DAY, get_local_date
from keyrack.dashboard.schemas import (
    MAX_ATTENTION_STAY_COUNT,
    AttentionItem,
    AttentionKind,
    DashboardStay,
)
from keyrack.dashboard.stays import STAY_QUERY, load_stays
from keyrack.guests.models import Guest, RegistrationStatus
from keyrack.registration.accounts import is_certificate_expiring
from keyrack.registration.availability import is_enabled, is_in_slovenia
from keyrack.registration.facilities import select_facility_ids
from keyrack.registration.models import MonthlyReport, RegistrationAccount
from keyrack.registration.retention import get_last_expired_year, has_guest_data
from keyrack.reservations.models import Reservation

KINDS_BY_STATUS = {
    RegistrationStatus.FAILED: AttentionKind.FAILED_REGISTRATION,
    RegistrationStatus.NOT_SENT: AttentionKind.UNREGISTERED_GUEST,
}

DUE_GUESTS_QUERY = (
    select(Guest.reservation_id, Guest.registration_status, Guest.registration_due_at)
    .where(
        Guest.property_id == bindparam("property_id"),
        Guest.registration_due_at.is_not(None),
        Guest.registration_status != RegistrationStatus.SENT,
    )
    .order_by(Guest.registration_due_at)
)

FACILITIES = select_facility_ids([bindparam("property_id")]).subquery()
REPORTED_FACILITY_IDS = select(MonthlyReport.facility_id).filter_by(
    property_id=bindparam("property_id"), month=bindparam("month")
)
ACCOUNT_STATE_QUERY = select(
    RegistrationAccount, exists().where(FACILITIES.c.facility_id.not_in(REPORTED_FACILITY_IDS))
).where(RegistrationAccount.property_id == bindparam("property_id"))


async def list_registration_items(
    scope: PropertyScope, loaded_stays: list[DashboardStay]
) -> list[AttentionItem]:
    items = await list_guest_items(scope, loaded_stays) if is_enabled(scope.property) else []
    if scope.is_owner() and is_in_slovenia(scope.property):
        kinds = await list_account_kinds(scope) if is_enabled(scope.property) else []
        if await has_guest_data(scope, get_last_expired_year(scope.get_today())):
            kinds.append(AttentionKind.GUEST_DATA_EXPIRED)
        items += [AttentionItem(kind=kind, count=1) for kind in kinds]
    return items


async def list_guest_items(
    scope: PropertyScope, loaded_stays: list[DashboardStay]
) -> list[AttentionItem]:
    """Count guests, and list their stays with the earliest deadline first."""
    rows = (await scope.session.execute(DUE_GUESTS_QUERY, {"property_id": scope.property.id})).all()
    items = []
    for status, kind in KINDS_BY_STATUS.items():
        if guests := [row for row in rows if row.registration_status is status]:
            ids = list(dict.fromkeys(guest.reservation_id for guest in guests))
            stays = await find_stays(scope, ids[:MAX_ATTENTION_STAY_COUNT], loaded_stays)
            item = AttentionItem(kind=kind, count=len(guests), stays=stays, stay_count=len(ids))
            item.due_at = guests[0].registration_due_at
            items.append(item)
    return items


async def find_stays(
    scope: PropertyScope, ids: list[UUID], loaded_stays: list[DashboardStay]
) -> list[DashboardStay]:
    stays_by_id = {stay.id: stay for stay in loaded_stays}
    if missing_ids := set(ids) - stays_by_id.keys():
        query = STAY_QUERY.where(Reservation.id.in_(missing_ids))
        stays_by_id |= {stay.id: stay for stay in await load_stays(scope, query, scope.get_today())}
    return [stays_by_id[stay_id] for stay_id in ids]


async def list_account_kinds(scope: PropertyScope) -> list[AttentionKind]:
    property = scope.property
    month_start = scope.get_today().replace(day=1)
    parameters = {"property_id": property.id, "month": (month_start - ONE_DAY).replace(day=1)}
    result = await scope.session.execute(ACCOUNT_STATE_QUERY, parameters)
    account, is_report_missing = result.one()
    # A month that ended before the set-up is presumed to have been reported otherwise.
    was_set_up_last_month = get_local_date(account.created_at, property.time_zone) < month_start
    conditions = {
        AttentionKind.REGISTRATION_STOPPED: account.stop_problem is not None,
        AttentionKind.MONTHLY_REPORT_DUE: is_report_missing and was_set_up_last_month,
        AttentionKind.CERTIFICATE_EXPIRING: is_certificate_expiring(
            account, scope.get_current_time()
        ),
    }
    return [kind for kind, applies in conditions.items() if applies]
