from typing import Annotated

from fastapi import APIRouter, Query

from keyrack.api.common.access import RegisteredDevice, SignedInCaller
from keyrack.api.common.dependencies import RecordId, RequestSession
from keyrack.core.pagination import PageQuery
from keyrack.core.schemas import ItemList, Page
from keyrack.messaging.notifications import devices, inbox, preferences, pushes
from keyrack.messaging.notifications.schemas import (
    Acknowledgement,
    DeviceRegistration,
    DeviceTokenResponse,
    NotificationResponse,
    PreferencesResponse,
    PreferencesUpdate,
    UnreadCount,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], caller: SignedInCaller
) -> Page[NotificationResponse]:
    """List the caller's notifications for all properties, newest first."""
    return await inbox.list_notifications(caller, query)


@router.get("/notifications/unread-count")
async def count_unread_notifications(caller: SignedInCaller) -> UnreadCount:
    return UnreadCount(unread_count=await inbox.count_unread_notifications(caller))


@router.post("/notifications/read-all", status_code=204)
async def mark_all_notifications_read(caller: SignedInCaller) -> None:
    await inbox.mark_all_notifications_read(caller)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(notification_id: RecordId, caller: SignedInCaller) -> None:
    await inbox.mark_notification_read(caller, notification_id)


@router.get("/notification-preferences")
async def get_notification_preferences(caller: SignedInCaller) -> PreferencesResponse:
    return await preferences.load_preferences(caller)


@router.put("/notification-preferences")
async def update_notification_preferences(
    body: PreferencesUpdate, caller: SignedInCaller
) -> PreferencesResponse:
    """Change the toggles that the body names, and keep the others."""
    return await preferences.update_preferences(caller, body)


@router.put("/devices/current")
async def register_device(body: DeviceRegistration, caller: SignedInCaller) -> DeviceTokenResponse:
    """Register the calling device for pushes. Its token is valid until it signs out."""
    return await devices.register_device(caller, body.platform)


@router.get("/pushes")
async def list_pushes(
    device: RegisteredDevice, session: RequestSession
) -> ItemList[NotificationResponse]:
    """List the oldest 100 unread notifications that the device has not acknowledged."""
    batches = await pushes.load_push_batches(session, [device])
    return ItemList(items=batches[device.session_id])


@router.post("/pushes/acknowledge", status_code=204)
async def acknowledge_pushes(
    body: Acknowledgement, device: RegisteredDevice, session: RequestSession
) -> None:
    await pushes.acknowledge_pushes(session, pushes.list_push_keys(device, body))
