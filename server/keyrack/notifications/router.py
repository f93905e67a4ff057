from typing import Annotated

from fastapi import APIRouter, Query

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import RecordId
from keyrack.core.context import RequestSession
from keyrack.core.pagination import PageQuery
from keyrack.core.schemas import ItemList, Page
from keyrack.notifications import devices, inbox, preferences, pushes
from keyrack.notifications.devices import RequestDevice
from keyrack.notifications.schemas import (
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
    query: Annotated[PageQuery, Query()], access: RequestAccess
) -> Page[NotificationResponse]:
    """List the caller's notifications for all properties, newest first."""
    return await inbox.list_notifications(access, query)


@router.get("/notifications/unread-count")
async def count_unread_notifications(access: RequestAccess) -> UnreadCount:
    return UnreadCount(unread_count=await inbox.count_unread_notifications(access))


@router.post("/notifications/read-all", status_code=204)
async def mark_all_notifications_read(access: RequestAccess) -> None:
    await inbox.mark_all_notifications_read(access)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(notification_id: RecordId, access: RequestAccess) -> None:
    await inbox.mark_notification_read(access, notification_id)


@router.get("/notification-preferences")
async def get_notification_preferences(access: RequestAccess) -> PreferencesResponse:
    return await preferences.load_preferences(access)


@router.put("/notification-preferences")
async def update_notification_preferences(
    body: PreferencesUpdate, access: RequestAccess
) -> PreferencesResponse:
    """Change the toggles that the body names, and keep the others."""
    return await preferences.update_preferences(access, body)


@router.put("/devices/current")
async def register_device(body: DeviceRegistration, access: RequestAccess) -> DeviceTokenResponse:
    """Register the calling device for pushes. Its token is valid until it signs out."""
    return await devices.register_device(access, body.platform)


@router.get("/pushes")
async def list_pushes(
    device: RequestDevice, session: RequestSession
) -> ItemList[NotificationResponse]:
    """List the oldest 100 unread notifications that the device has not acknowledged."""
    batches = await pushes.load_push_batches(session, [device])
    return ItemList(items=batches[device.session_id])


@router.post("/pushes/acknowledge", status_code=204)
async def acknowledge_pushes(
    body: Acknowledgement, device: RequestDevice, session: RequestSession
) -> None:
    await pushes.acknowledge_pushes(session, pushes.list_push_keys(device, body))
