"""The Dashboard's attention items about the registration account and the guest book."""

from sqlalchemy import exists, select

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.registration import is_in_slovenia, is_registration_enabled
from keyrack.core.dates import ONE_DAY, get_local_date
from keyrack.integrations.eturizem.accounts import is_certificate_expiring
from keyrack.integrations.eturizem.facilities import select_facility_ids
from keyrack.integrations.eturizem.restores import AWAITS_CONFIRMATION
from keyrack.integrations.eturizem.retention import get_last_expired_year, has_guest_data
from keyrack.models.registration import MonthlyReport, RegistrationAccount
from keyrack.reports.dashboard.schemas import AttentionKind
from keyrack.reports.dashboard.stays import DAY, PROPERTY_ID, run_query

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


async def list_account_kinds(scope: PropertyScope) -> list[AttentionKind]:
    if not (
        scope.has_permission(Permission.MANAGE_REGISTRATION) and is_in_slovenia(scope.property)
    ):
        return []
    kinds = await list_reporting_kinds(scope) if is_registration_enabled(scope.property) else []
    if await has_guest_data(scope, get_last_expired_year(scope.get_today())):
        kinds.append(AttentionKind.GUEST_DATA_EXPIRED)
    return kinds


async def list_reporting_kinds(scope: PropertyScope) -> list[AttentionKind]:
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
