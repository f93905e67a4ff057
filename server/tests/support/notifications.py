from keyrack.accounts.access.scope import LockedScope
from keyrack.models.properties import Property
from tests.support.clients import PASSWORD, ApiClient, read_body


def list_notifications(client):
    return read_body(client.get("/notifications"))["items"]


def list_kinds(client):
    return [notification["kind"] for notification in list_notifications(client)]


def get_unread_count(client):
    return read_body(client.get("/notifications/unread-count"))["unreadCount"]


def update_preferences(client, **fields):
    return read_body(client.put("/notification-preferences", fields))


def sign_in_second_device(client):
    login = {"email": client.session["user"]["email"], "password": PASSWORD}
    session = read_body(client.http_client.post("/auth/sign-in", json=login))
    return ApiClient(client.http_client, client.clock, session)


def register_device(client):
    """Return the device token."""
    return read_body(client.put("/devices/current", {"platform": "android"}))["token"]


def build_device_headers(client):
    return {"X-Device-Token": register_device(client)}


def list_pushes(client):
    response = client.http_client.get("/pushes", headers=build_device_headers(client))
    return read_body(response)["items"]


def acknowledge_pushes(client, notifications):
    body = {"notificationIds": [notification["id"] for notification in notifications]}
    headers = build_device_headers(client)
    client.http_client.post("/pushes/acknowledge", json=body, headers=headers).raise_for_status()


def run_in_job_scope(run_job, hotel, operation):
    """Await `operation(scope)` in a transaction without an actor."""

    async def run_operation(context):
        async with context.session_factory.begin() as session:
            await operation(LockedScope(context, session, await session.get(Property, hotel.id)))

    run_job(run_operation)
