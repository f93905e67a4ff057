"""Assembles the ASGI application from its routers, jobs and event handlers."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import timedelta
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from keyrack.accounts.access.scope import PropertyChanged
from keyrack.accounts.cleanup import delete_expired_rows
from keyrack.accounts.team.invites import record_invite_outcome
from keyrack.api import (
    account,
    app_links,
    auth,
    availability,
    bill_documents,
    bills,
    blocks,
    booking_page,
    booking_requests,
    booking_site,
    bulk_edit,
    calendar,
    calendar_export,
    calendar_feeds,
    channels,
    charges,
    contacts,
    dashboard,
    exports,
    extras,
    feed_events,
    guest_links,
    guest_messages,
    guest_submissions,
    guests,
    health,
    host_profile,
    housekeeping,
    imports,
    live_updates,
    locales,
    message_settings,
    notifications,
    offline,
    payments,
    properties,
    rates,
    registration,
    reservation_actions,
    reservation_groups,
    reservations,
    scanner,
    settlements,
    site_assets,
    statistics,
    stay_page,
    team,
    tourist_tax,
    unit_groups,
    units,
)
from keyrack.api.common.access import check_access_declarations
from keyrack.api.common.error_handlers import register_error_handlers
from keyrack.api.common.privacy import apply_privacy_defaults
from keyrack.api.common.request_log import RequestLogMiddleware
from keyrack.billing.events import BillChanged
from keyrack.core.context import AppContext, EventHandlers, Runtime
from keyrack.core.interpreter import tune_interpreter
from keyrack.core.mail.delivery import MailFinished, send_queued_mail
from keyrack.core.scheduler import Job, start_scheduler
from keyrack.core.schemas import ErrorResponse
from keyrack.core.settings import Settings, load_settings
from keyrack.guest_messages.automatic import discard_mail_of_cancelled_stay, send_automatic_mail
from keyrack.guest_messages.outcomes import record_mail_outcome
from keyrack.guest_messages.reply_address import record_code_outcome
from keyrack.guest_site.booking.drafts import delete_expired_drafts
from keyrack.guest_site.booking.outcome_mail import mail_order_outcomes
from keyrack.guest_site.booking.setup.photos import delete_orphaned_photos
from keyrack.integrations.eturizem.changes import queue_registration_changes
from keyrack.integrations.eturizem.delivery import send_due_records
from keyrack.integrations.eturizem.restores import renew_confirmations, stop_restored_accounts
from keyrack.integrations.icalendar.scheduling import poll_due_feeds
from keyrack.integrations.icalendar.sync.placement import (
    place_after_reservation_change,
    place_after_service_change,
)
from keyrack.integrations.scanner.copies import delete_orphaned_files
from keyrack.inventory.service_dates import ServiceDatesChanged
from keyrack.messaging.broadcasts import broadcast_property_change
from keyrack.messaging.live_updates.hub import Hub
from keyrack.messaging.live_updates.listener import BroadcastListener
from keyrack.messaging.notifications.arrivals import announce_arrivals
from keyrack.messaging.notifications.fallback_mail import queue_fallback_mail
from keyrack.messaging.notifications.inbox import delete_old_notifications
from keyrack.messaging.notifications.online_check_in import announce_idle_submissions
from keyrack.messaging.notifications.options import process_due_options
from keyrack.messaging.notifications.sending import notify_reservation_change
from keyrack.reservations.commands.check_out import update_check_out_snapshot
from keyrack.reservations.commands.options import confirm_paid_option, limit_hold_to_stay
from keyrack.reservations.events import ReservationChanged
from keyrack.reservations.history import record_bill_history, record_reservation_history
from keyrack.reservations.housekeeping.changes import update_cleaning_status
from keyrack.reservations.online_check_in.submissions import delete_obsolete_submissions

# An upload route sets its own `max_body_size`.
MAX_BODY_SIZE_BYTES = 256 * 1024

ROUTERS = [
    # A request is compared with the routes in order, so the most requested come first.
    calendar.router,
    dashboard.router,
    reservations.router,
    reservation_actions.router,
    availability.router,
    notifications.router,
    # The others, in alphabetical order.
    account.router,
    app_links.router,
    auth.router,
    bill_documents.router,
    bills.router,
    blocks.router,
    booking_page.router,
    booking_requests.router,
    booking_site.order_router,
    booking_site.photo_router,
    booking_site.router,
    bulk_edit.router,
    calendar_export.router,
    calendar_feeds.router,
    channels.router,
    charges.router,
    contacts.router,
    exports.router,
    extras.router,
    feed_events.router,
    guest_messages.router,
    guest_links.router,
    guest_submissions.router,
    guests.router,
    health.router,
    host_profile.router,
    housekeeping.router,
    imports.router,
    live_updates.router,
    locales.router,
    message_settings.router,
    offline.router,
    payments.router,
    properties.router,
    rates.router,
    registration.router,
    scanner.router,
    settlements.router,
    site_assets.logo_router,
    site_assets.static_router,
    statistics.router,
    stay_page.router,
    team.router,
    tourist_tax.router,
    reservation_groups.router,
    unit_groups.router,
    units.router,
]

JOBS = [
    Job(send_queued_mail, timedelta(seconds=2)),
    Job(queue_fallback_mail, timedelta(seconds=2)),
    Job(mail_order_outcomes, timedelta(seconds=2)),
    Job(send_due_records, timedelta(seconds=3)),
    Job(process_due_options, timedelta(seconds=5)),
    Job(poll_due_feeds, timedelta(seconds=15)),
    Job(send_automatic_mail, timedelta(seconds=15)),
    Job(stop_restored_accounts, timedelta(seconds=30)),
    Job(announce_arrivals, timedelta(seconds=30)),
    Job(renew_confirmations, timedelta(minutes=1)),
    Job(announce_idle_submissions, timedelta(minutes=1)),
    Job(delete_orphaned_files, timedelta(minutes=5)),
    Job(delete_orphaned_photos, timedelta(minutes=5)),
    Job(delete_expired_drafts, timedelta(hours=1)),
    Job(delete_expired_rows, timedelta(hours=1)),
    Job(delete_obsolete_submissions, timedelta(hours=1)),
    Job(delete_old_notifications, timedelta(hours=1)),
]

EVENT_HANDLERS: EventHandlers = {
    PropertyChanged: [broadcast_property_change],
    ReservationChanged: [
        record_reservation_history,
        update_check_out_snapshot,
        update_cleaning_status,
        limit_hold_to_stay,
        notify_reservation_change,
        discard_mail_of_cancelled_stay,
        queue_registration_changes,
        place_after_reservation_change,
    ],
    BillChanged: [record_bill_history, confirm_paid_option],
    MailFinished: [record_mail_outcome, record_code_outcome, record_invite_outcome],
    ServiceDatesChanged: [place_after_service_change],
}


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    scheduler = start_scheduler(app.state.context, app.state.jobs)
    app.state.broadcast_listener = BroadcastListener(Hub(app.state.context))
    yield
    scheduler.shutdown()
    await app.state.broadcast_listener.stop_listening()
    await app.state.context.close_connections()


def build_api() -> FastAPI:
    """Build the routes and middleware, which need no settings and define the OpenAPI document."""
    app = FastAPI(
        title="Keyrack",
        version=version("keyrack"),
        lifespan=manage_resources,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    apply_privacy_defaults(app)
    app.add_middleware(GZipMiddleware, compresslevel=3)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        check_access_declarations(router)
        app.include_router(router, max_body_size=MAX_BODY_SIZE_BYTES)
    return app


def create_app(settings: Settings, runtime: Runtime, jobs: Sequence[Job] = JOBS) -> FastAPI:
    app = build_api()
    app.state.context = AppContext(settings, runtime, EVENT_HANDLERS)
    app.state.jobs = jobs
    tune_interpreter()
    return app


def create_production_app() -> FastAPI:
    return create_app(load_settings(), Runtime())
