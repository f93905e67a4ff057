"""The Dashboard's attention items about registration."""

from uuid import UUID

from sqlalchemy import exists, select

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.registration import is_in_slovenia, is_registration_enabled
from keyrack.core.dates import ONE_DAY, get_local_date
from keyrack.integrations.eturizem.accounts import is_certificate_expiring
from keyrack.integrations.eturizem.cancellations import list_waiting_reservation_ids
from keyrack.integrations.eturizem.facilities import select_facility_ids
from keyrack.integrations.eturizem.restores import AWAITS_CONFIRMATION
from keyrack.integrations.eturizem.retention import get_last_expired_year, has_guest_data
from keyrack.models.guests import Guest, RegistrationStatus
from keyrack.models.registration import MonthlyReport, RegistrationAccount
from keyrack.models.reservations import Reservation
from keyrack.reports.dashboard.schemas import (
    MAX_ATTENTION_STAY_COUNT,
    AttentionItem,
    AttentionKind,
    DashboardStay,
)
from keyrack.reports.dashboard.stays import DAY, PROPERTY_ID, STAYS_QUERY, load_stays, run_query

KINDS_BY_STATUS = {
    RegistrationStatus.FAILED: AttentionKind.FAILED_REGISTRATION,
    RegistrationStatus.NOT_SENT: AttentionKind.UNREGISTERED_GUEST,
}
# DAY is the first day of the month to report.
IS_REPORT_MISSING = exists().where(
    select_facility_ids([PROPERTY_ID])
    .subquery()
    .c.facility_id.not_in(
        select(MonthlyReport.facility_id).filter_by(property_id=PROPERTY_ID, month=DAY)
    )
)
ACCOUNT_QUERY = select(RegistrationAccount, IS_REPORT_MISSING, AWAITS_CONFIRMATION).where(
    RegistrationAccount.property_id == PROPERTY_ID
)


async def list_registration_items(
    scope: PropertyScope, loaded_stays: list[DashboardStay]
) -> list[AttentionItem]:
    items = (
        await list_guest_items(scope, loaded_stays)
        if is_registration_enabled(scope.property)
        else []
    )
    if scope.has_permission(Permission.MANAGE_REGISTRATION) and is_in_slovenia(scope.property):
        kinds = await list_account_kinds(scope) if is_registration_enabled(scope.property) else []
        if await has_guest_data(scope, get_last_expired_year(scope.get_today())):
            kinds.append(AttentionKind.GUEST_DATA_EXPIRED)
        items += [AttentionItem(kind=kind, count=1) for kind in kinds]
    return items


async def list_guest_items(
    scope: PropertyScope, loaded_stays: list[DashboardStay]
) -> list[AttentionItem]:
    """Count guests, and list their stays with the earliest deadline first."""
    result = await scope.session.execute(
        select(Guest.reservation_id, Guest.registration_status, Guest.registration_due_at)
        .where(
            Guest.property_id == scope.property.id,
            Guest.registration_due_at.is_not(None),
            Guest.registration_status != RegistrationStatus.SENT,
        )
        .order_by(Guest.registration_due_at)
    )
    rows = result.all()
    items = []
    for status, kind in KINDS_BY_STATUS.items():
        if guests := [row for row in rows if row.registration_status is status]:
            reservation_ids = [guest.reservation_id for guest in guests]
            item = await build_guest_item(scope, kind, reservation_ids, loaded_stays)
            item.due_at = guests[0].registration_due_at
            items.append(item)
    if reservation_ids := await list_waiting_reservation_ids(scope):
        kind = AttentionKind.WAITING_CANCELLATION
        items.append(await build_guest_item(scope, kind, reservation_ids, loaded_stays))
    return items


async def build_guest_item(
    scope: PropertyScope,
    kind: AttentionKind,
    reservation_ids: list[UUID],
    loaded_stays: list[DashboardStay],
) -> AttentionItem:
    """`reservation_ids` has one item per guest."""
    ids = list(dict.fromkeys(reservation_ids))
    stays = await find_stays(scope, ids[:MAX_ATTENTION_STAY_COUNT], loaded_stays)
    return AttentionItem(kind=kind, count=len(reservation_ids), stays=stays, stay_count=len(ids))


async def find_stays(
    scope: PropertyScope, ids: list[UUID], loaded_stays: list[DashboardStay]
) -> list[DashboardStay]:
    stays_by_id = {stay.id: stay for stay in loaded_stays}
    if missing_ids := set(ids) - stays_by_id.keys():
        query = STAYS_QUERY.where(Reservation.id.in_(missing_ids))
        stays = await load_stays(scope, scope.get_today(), query)
        stays_by_id |= {stay.id: stay for stay in stays}
    return [stays_by_id[stay_id] for stay_id in ids]


async def list_account_kinds(scope: PropertyScope) -> list[AttentionKind]:
    property = scope.property
    month_start = scope.get_today().replace(day=1)
    last_month = (month_start - ONE_DAY).replace(day=1)
    result = await run_query(scope, last_month, ACCOUNT_QUERY)
    account, is_report_missing, is_restored = result.one()
    # No report is due for a month that ended before `account.created_at`.
    was_set_up_last_month = get_local_date(account.created_at, property.time_zone) < month_start
    conditions = {
        AttentionKind.REGISTRATION_STOPPED: is_restored or account.stop_problem is not None,
        AttentionKind.MONTHLY_REPORT_DUE: is_report_missing and was_set_up_last_month,
        AttentionKind.CERTIFICATE_EXPIRING: is_certificate_expiring(
            account, scope.get_current_time()
        ),
    }
    return [kind for kind, applies in conditions.items() if applies]
